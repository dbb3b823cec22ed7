import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
  type User,
} from 'firebase/auth';
import { AuthError, type AuthFailureCode, type AuthService } from './AuthService';

const FAILURE_CODES: Record<string, AuthFailureCode> = {
  'auth/invalid-credential': 'invalidCredential',
  // The next two occur when e-mail enumeration protection is off.
  'auth/user-not-found': 'invalidCredential',
  'auth/wrong-password': 'invalidCredential',
  'auth/user-mismatch': 'invalidCredential',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
};

function throwAuthError(error: unknown): never {
  throw new AuthError((error instanceof FirebaseError && FAILURE_CODES[error.code]) || 'unknown');
}

async function awaitOperation(operation: Promise<unknown>): Promise<void> {
  await operation.catch(throwAuthError);
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  async function getUser(userId: string): Promise<User> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) throw new AuthError('sessionExpired');
    return auth.currentUser;
  }

  return {
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email ?? '' })),
    signIn: ({ email, password }) => awaitOperation(signInWithEmailAndPassword(auth, email, password)),
    createAccount: ({ email, password }) => awaitOperation(createUserWithEmailAndPassword(auth, email, password)),
    sendPasswordReset: (email) => awaitOperation(sendPasswordResetEmail(auth, email)),
    reauthenticate: async (userId, password) => {
      const user = await getUser(userId);
      await awaitOperation(
        reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password)),
      );
    },
    getIdToken: async (userId, forceRefresh) => (await getUser(userId)).getIdToken(forceRefresh).catch(throwAuthError),
    signOut: () => awaitOperation(auth.signOut()),
  };
}
