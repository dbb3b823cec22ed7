import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^\w*(Error|Exception)$/;
const BUNDLE_FILE_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

/** Keeps positions only: a line of a message can be parsed as a frame, and source maps restore function names. */
function sanitizeFrame({ filename = '', lineno, colno, in_app }: StackFrame): StackFrame[] {
  return BUNDLE_FILE_PATTERN.test(filename) ? [{ filename, lineno, colno, in_app }] : [];
}

function sanitizeException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(sanitizeFrame) },
  };
}

/** Builds a new event from an allow-list. Error messages are left out, because any of them can quote diary content. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, contexts } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
