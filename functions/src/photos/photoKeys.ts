import { HttpError } from '../http/HttpError';

export function getPhotoKeyPrefix(userId: string): string {
  return `${userId}/`;
}

export function createPhotoKey(userId: string, photoId: string): string {
  return `${getPhotoKeyPrefix(userId)}${photoId.toLowerCase()}.jpg`;
}

export function getPhotoOwnerId(photoKey: string): string {
  return photoKey.slice(0, photoKey.indexOf('/'));
}

export function createPhotoNotFoundError(): HttpError {
  return new HttpError('notFound', 'photoKey names no photo of the caller.');
}

/** Throws `notFound` for another user's key, which does not reveal whether that photo exists. */
export function assertPhotoOwner(photoKey: string, userId: string): void {
  if (getPhotoOwnerId(photoKey) !== userId) throw createPhotoNotFoundError();
}
