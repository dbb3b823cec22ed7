import { test as baseTest, expect } from '@playwright/test';

/** Chromium's own log line for each failed request, which offline and refusal tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

export const test = baseTest.extend<{ consoleErrors: string[] }>({
  // Fails a test whose page logs an error or throws. A test that expects one removes it from the array.
  consoleErrors: [
    async ({ context }, provideFixture) => {
      const errors = [];
      context.on('weberror', (webError) => errors.push(webError.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
      });
      await provideFixture(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
