import type { Auth } from 'firebase-admin/auth';
import type { Identity } from './handler';
import { HttpError } from './HttpError';
import { logFailure } from './logFailure';

const REFUSAL_CODES = new Set([
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
]);

/** The Admin SDK reports a failed download of the signing keys as `auth/argument-error`, like a malformed token. */
const KEY_DOWNLOAD_FAILURE_PATTERN = /^Error (fetching public keys|while making request)/;

export type Authenticator = {
  auth: Auth;
  /** Called for a valid token whose user no longer exists. */
  onDeletedAccount: (userId: string) => Promise<void>;
};

function readSubject(idToken: string): string {
  const [, payload = ''] = idToken.split('.');
  return (JSON.parse(Buffer.from(payload, 'base64url').toString()) as { sub: string }).sub;
}

export function isUserNotFoundError(error: unknown): boolean {
  return (error as { code?: string }).code === 'auth/user-not-found';
}

/** Verifies the Bearer token, revocation included. An outage is a 502, because the app signs out on a repeated 401. */
export async function authenticateRequest(
  authorization: string | undefined,
  { auth, onDeletedAccount }: Authenticator,
): Promise<Identity> {
  const idToken = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!idToken) throw new HttpError('unauthenticated', 'The Authorization header must hold a Bearer ID token.');
  try {
    const claims = await auth.verifyIdToken(idToken, true);
    return { userId: claims.uid, signedInAtMs: claims.auth_time * 1000 };
  } catch (error) {
    if (isUserNotFoundError(error)) {
      // The SDK looks the user up only after it has verified the token, so the subject is authentic.
      await onDeletedAccount(readSubject(idToken)).catch((cause: unknown) => logFailure('onDeletedAccount', cause));
      throw new HttpError('accountDeleted', 'The account has been deleted.');
    }
    const { code = '', message } = error as Error & { code?: string };
    if (REFUSAL_CODES.has(code) && !KEY_DOWNLOAD_FAILURE_PATTERN.test(message)) {
      throw new HttpError('unauthenticated', 'The ID token is invalid, expired or revoked.');
    }
    throw new HttpError('upstreamFailure', 'The authentication service is unavailable.', { cause: error });
  }
}
