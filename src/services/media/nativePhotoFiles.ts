/* eslint-disable @typescript-eslint/require-await -- `async` turns errors of the synchronous file API into rejections. */
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFileStore } from './PhotoFileStore';

const PHOTO_DIRECTORY_NAME = 'photos';

function getPhotoFile(photoKey: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, photoKey);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativePhotoFiles: PhotoFileStore = {
  savePhoto: async (photoKey, sourceUri) => {
    const file = getPhotoFile(photoKey);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(file);
  },
  getPhotoUri: async (photoKey) => {
    const file = getPhotoFile(photoKey);
    return file.exists ? file.uri : null;
  },
  readPhoto: async (photoKey) => {
    const file = getPhotoFile(photoKey);
    return file.exists ? file.bytes() : null;
  },
  deletePhoto: async (photoKey) => deleteIfExists(getPhotoFile(photoKey)),
  deleteUserPhotos: async (userId) => deleteIfExists(new Directory(Paths.document, PHOTO_DIRECTORY_NAME, userId)),
};
