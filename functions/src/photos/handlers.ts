import type { photoEndpoints } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Handler, Handlers } from '../http/handler';
import { HttpError } from '../http/HttpError';
import { logFailure } from '../http/logFailure';
import { enforceRequestLimit, runMetered } from '../quota';
import { isPhotoAttached } from '../sync';
import { explainFlags } from './explainFlags';
import { assertPhotoOwner, createPhotoKey, createPhotoNotFoundError } from './photoKeys';
import { recognizeMeal } from './recognizeMeal';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function createPhotoHandlers(dependencies: Dependencies): Handlers<keyof typeof photoEndpoints> {
  const { firestore, mediaStore, model } = dependencies;

  const analyzeUpload: Handler<'analyzePhoto'> = async ({ photoKey, requestId, timeZone }, caller) => {
    const jpeg = await mediaStore.get(photoKey);
    if (!jpeg) throw createPhotoNotFoundError();
    if (!JPEG_SIGNATURE.every((byte, index) => jpeg[index] === byte)) {
      throw new HttpError('invalidRequest', 'photoKey must name a JPEG file.');
    }
    const { result: meal, usage } = await runMetered(dependencies, caller, {
      kind: 'photoScans',
      requestId,
      timeZone,
      // The content, not the key: the owner can upload another photo under the same key.
      input: jpeg,
      run: () => recognizeMeal(model, jpeg, caller),
      isChargeable: (result) => result !== null,
    });
    return meal ? { status: 'recognized', ...meal, usage } : { status: 'empty', usage };
  };

  /** Never rejects: the scheduled cleanup removes what is left. */
  async function removeFailedUpload(userId: string, photoKey: string): Promise<void> {
    try {
      if (!(await isPhotoAttached(firestore, userId, photoKey))) await mediaStore.delete(photoKey);
    } catch (error) {
      logFailure('removeFailedUpload', error);
    }
  }

  return {
    issueUploadTarget: async ({ photoId, byteCount }, { userId }) => {
      await enforceRequestLimit(dependencies, userId, 'issueUploadTarget');
      const photoKey = createPhotoKey(userId, photoId);
      return { photoKey, ...(await mediaStore.createUploadTarget(photoKey, byteCount)) };
    },

    getPhotoUrl: async ({ photoKey }, { userId }) => {
      assertPhotoOwner(photoKey, userId);
      if (!(await mediaStore.hasObject(photoKey))) throw createPhotoNotFoundError();
      return { url: await mediaStore.getUrl(photoKey) };
    },

    deletePhoto: async ({ photoKey }, { userId }) => {
      assertPhotoOwner(photoKey, userId);
      await mediaStore.delete(photoKey);
      return {};
    },

    analyzePhoto: async (request, caller) => {
      assertPhotoOwner(request.photoKey, caller.userId);
      let isRecognized = false;
      try {
        const response = await analyzeUpload(request, caller);
        isRecognized = response.status === 'recognized';
        return response;
      } finally {
        if (!isRecognized) await removeFailedUpload(caller.userId, request.photoKey);
      }
    },

    explainFlags: async (request, caller) => {
      await enforceRequestLimit(dependencies, caller.userId, 'explainFlags');
      return explainFlags(model, request, caller);
    },
  };
}
