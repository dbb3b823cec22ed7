export type CrashReporter = { reportError: (error: unknown) => void };
