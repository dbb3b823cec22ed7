import { sendControlRequest, type ModelAnswer } from '../../dev/controls';
import { localStack } from '../../dev/scripts/localStack';

/** Chooses what the fake model answers to this account. The default is `fettuccineAlfredo`. */
export async function setModelAnswer({ userId }, modelAnswer: ModelAnswer) {
  await sendControlRequest(localStack.functionsUrl, { userId, modelAnswer });
}

/** Writes a Premium entitlement on the server. An open app sees it after a reload. */
export async function grantPremium({ userId }, { expiresAt }: { expiresAt?: string } = {}) {
  await sendControlRequest(localStack.functionsUrl, { userId, entitlement: { premium: true, expiresAt } });
}

/** Returns the keys of this account's objects in the media store. */
export async function listStoredPhotoKeys({ userId }) {
  return (await sendControlRequest(localStack.functionsUrl, { userId })).photoKeys;
}

/** Sets `storeAnswer`, `storeAccountId` or `subscription` of the fake store. */
export async function configureStore({ userId }, change) {
  await sendControlRequest(localStack.functionsUrl, { ...change, userId });
}
