// A zone with daylight saving, so that results do not depend on the computer's own.
process.env.TZ = 'Europe/London';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dev/.generated', '<rootDir>/functions/dist'];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper,
  modulePathIgnorePatterns,
};

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFiles: ['<rootDir>/src/testing/mockNativeModules.ts'],
    // Several dependencies publish only ES modules under the `react-native` export condition.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!.*(react-native|expo|react-navigation|standard-navigation|flash-list|@sentry|uuid))',
    ],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'] },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['**/*.emulator.test.ts'],
      setupFiles: ['<rootDir>/dev/scripts/setUpEmulatorTests.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
