import { captureException, init, type ReactNativeOptions } from '@sentry/react-native';
import type { CrashReporter } from './CrashReporter';
import { sanitizeEvent } from './sanitizeEvent';

export function startSentryReporter(destination: Pick<ReactNativeOptions, 'dsn' | 'transport'>): CrashReporter {
  init({
    ...destination,
    beforeSend: sanitizeEvent,
    // Native crashes bypass `beforeSend`. The options below keep the native SDKs from collecting user data.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
  return { reportError: (error) => void captureException(error) };
}
