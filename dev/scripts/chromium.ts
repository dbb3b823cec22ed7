import which from 'which';

/** Returns Playwright launch options for the Chromium in `CHROMIUM_PATH` or on PATH. */
export function getChromiumOptions(extraArguments: string[] = []): { executablePath: string; args: string[] } {
  const executablePath = which.sync(String(process.env.CHROMIUM_PATH ?? 'chromium'), { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH names no executable.');
  return { executablePath, args: ['--disable-quic', ...extraArguments] };
}
