/* eslint-disable @typescript-eslint/require-await -- `async` turns errors of the synchronous file API into rejections. */
import { photoKeySchema } from '@gallwise/core';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFileStore } from './PhotoFileStore';

const PHOTO_DIRECTORY_NAME = 'photos';
/** Cache directories of expo-camera, expo-image-picker and expo-image-manipulator. A kill can leave images there. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function getPhotoFile(photoKey: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, photoKey);
}

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME, userId);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativePhotoFiles: PhotoFileStore = {
  savePhoto: async (photoKey, sourceUri) => {
    const file = getPhotoFile(photoKey);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file);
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
  listPhotoKeys: async (userId) => {
    const directory = getUserDirectory(userId);
    const keys = directory.exists ? directory.list().map(({ name }) => `${userId}/${name}`) : [];
    return keys.filter((key) => photoKeySchema.safeParse(key).success);
  },
  deleteUserPhotos: async (userId) => {
    deleteIfExists(getUserDirectory(userId));
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
  deleteTemporaryImage: async (uri) => {
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
};
