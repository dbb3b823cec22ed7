export type AuthUser = { id: string; email: string };
export type Credentials = { email: string; password: string };

export type AuthFailureCode =
  | 'invalidCredential'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'accountDisabled'
  | 'tooManyAttempts'
  | 'sessionExpired'
  | 'unreachable'
  | 'unknown';

export class AuthError extends Error {
  readonly code: AuthFailureCode;

  constructor(code: AuthFailureCode) {
    super(`Authentication failed: ${code}`);
    this.name = 'AuthError';
    this.code = code;
  }
}

export function getAuthFailureCode(error: unknown): AuthFailureCode {
  return error instanceof AuthError ? error.code : 'unknown';
}

/** Every method rejects with `AuthError` only. */
export type AuthService = {
  /** Calls `listener` once the stored session is checked, which can take a network timeout, and on each change. */
  subscribe: (listener: (user: AuthUser | null) => void) => () => void;
  signIn: (credentials: Credentials) => Promise<void>;
  createAccount: (credentials: Credentials) => Promise<void>;
  sendPasswordReset: (email: string) => Promise<void>;
  reauthenticate: (userId: string, password: string) => Promise<void>;
  /** Rejects with `sessionExpired` unless `userId` is signed in, so no request is sent as another account. */
  getIdToken: (userId: string, forceRefresh: boolean) => Promise<string>;
  signOut: () => Promise<void>;
};
