import type { EndpointResponse } from '@gallwise/core';
import { getApiFailureCode, type ApiClient, type ApiFailureCode } from '../api/ApiClient';
import { getDeviceTimeZone } from '../api/getDeviceTimeZone';
import type { PhotoFileStore } from './PhotoFileStore';
import type { PhotoRegistry } from './PhotoRegistry';
import type { RemotePhotos } from './remotePhotos';

/** After these failures the server may have returned, and counted, a result that never arrived. */
const UNKNOWN_OUTCOME_CODES: readonly ApiFailureCode[] = ['offline', 'cancelled', 'timeout'];

export type ScanStage = 'uploading' | 'analyzing';
export type ScanOptions = { signal: AbortSignal; onStage: (stage: ScanStage) => void };

type Dependencies = { api: ApiClient; photoFiles: PhotoFileStore; registry: PhotoRegistry; remotePhotos: RemotePhotos };

/** Uploads the unsaved photo `photoKey` and has it analyzed, recording each step in `registry` before it starts. */
export async function recognizePhoto(
  { api, photoFiles, registry, remotePhotos }: Dependencies,
  photoKey: string,
  { signal, onStage }: ScanOptions,
): Promise<EndpointResponse<'analyzePhoto'>> {
  const jpeg = await photoFiles.readPhoto(photoKey);
  const entry = registry.entries.get(photoKey);
  if (!jpeg || entry?.state !== 'unsaved') throw new Error('photoKey names no unsaved photo on the device.');

  const recordStep = async (mayBeCharged: boolean): Promise<void> => {
    if (!signal.aborted) await registry.setEntry(photoKey, { ...entry, hasUpload: true, mayBeCharged });
  };
  const uploadAndAnalyze = async (): Promise<EndpointResponse<'analyzePhoto'>> => {
    onStage('uploading');
    await recordStep(entry.mayBeCharged);
    await remotePhotos.uploadPhoto(photoKey, jpeg, signal);
    onStage('analyzing');
    await recordStep(true);
    const request = { photoKey, requestId: entry.requestId, timeZone: getDeviceTimeZone() };
    return api.call('analyzePhoto', request, { signal }).catch(async (error: unknown) => {
      const code = getApiFailureCode(error);
      if (!UNKNOWN_OUTCOME_CODES.includes(code)) await recordStep(entry.mayBeCharged && code !== 'quotaExceeded');
      throw error;
    });
  };

  return uploadAndAnalyze().catch((error: unknown) => {
    // The cleanup after an earlier attempt can delete this attempt's upload.
    if (getApiFailureCode(error) !== 'notFound') throw error;
    return uploadAndAnalyze();
  });
}
