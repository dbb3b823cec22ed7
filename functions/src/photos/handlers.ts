import type { photoEndpoints } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Handler, Handlers } from '../http/handler';
import { HttpError } from '../http/HttpError';
import { logFailure } from '../http/logFailure';
import { enforceRequestLimit, runMetered } from '../quota';
import { explainFlags } from './explainFlags';
import { assertPhotoOwner, createPhotoKey, createPhotoNotFoundError } from './photoKeys';
import { recognizeMeal } from './recognizeMeal';
import { removePhotoUnlessAttached } from './removeUnattachedPhotos';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function createPhotoHandlers(dependencies: Dependencies): Handlers<keyof typeof photoEndpoints> {
  const { mediaStore, model } = dependencies;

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
      return { isDeleted: await removePhotoUnlessAttached(dependencies, photoKey) };
    },

    analyzePhoto: async (request, caller) => {
      assertPhotoOwner(request.photoKey, caller.userId);
      let isRecognized = false;
      try {
        const response = await analyzeUpload(request, caller);
        isRecognized = response.status === 'recognized';
        return response;
      } finally {
        if (!isRecognized) {
          // If this fails too, the scheduled job removes the upload.
          await removePhotoUnlessAttached(dependencies, request.photoKey).catch((error: unknown) =>
            logFailure('removePhotoUnlessAttached', error),
          );
        }
      }
    },

    explainFlags: async (request, caller) => {
      await enforceRequestLimit(dependencies, caller.userId, 'explainFlags');
      return explainFlags(model, request, caller);
    },
  };
}
