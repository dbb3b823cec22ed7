import which from 'which';

/** Returns Playwright launch options for the Chromium in `CHROMIUM_PATH` or on PATH. */
export function getChromiumOptions(extraArguments: string[] = []): { executablePath: string; args: string[] } {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set.');
  return { executablePath, args: ['--disable-quic', ...extraArguments] };
}
