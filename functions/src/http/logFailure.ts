import * as logger from 'firebase-functions/logger';
import { ConfigurationError } from '../ConfigurationError';
import { HttpError } from './HttpError';

const IDENTIFIER_PATTERN = /^[\w/.-]{1,64}$/;

function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { errorName: typeof error };
  const { name, message, stack = '', cause } = error;
  // Apple's library names its codes `httpStatusCode` and `status`.
  const fields = error as Partial<Record<'code' | 'httpStatusCode' | 'status', string | number>>;
  const code = String(fields.code ?? fields.httpStatusCode ?? fields.status ?? '');
  const messageIndex = stack.indexOf(message);
  return {
    errorName: name,
    ...(IDENTIFIER_PATTERN.test(code) && { code }),
    ...((error instanceof HttpError || error instanceof ConfigurationError) && { detail: message }),
    frames: messageIndex < 0 ? [] : (stack.slice(messageIndex + message.length).match(/(?<=^ {4}at ).+/gm) ?? []),
    ...(cause !== undefined && { cause: describeError(cause) }),
  };
}

/** Logs the class, code and stack frames of `error`. A library's message is omitted, because it can quote its input. */
export function logFailure(operationName: string, error: unknown): void {
  logger.error(`${operationName} failed`, describeError(error));
}
