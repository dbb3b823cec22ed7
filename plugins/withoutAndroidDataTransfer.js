const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

/**
 * Keeps health data out of device-to-device transfers, which ignore `allowBackup` from Android 12 on.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const configWithManifest = withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:dataExtractionRules'] =
      `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (projectConfig) => {
      const outputDirectory = path.join(projectConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), RULES);
      return projectConfig;
    },
  ]);
};
