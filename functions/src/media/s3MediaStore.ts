import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { HttpError } from '../http/HttpError';
import { PHOTO_CONTENT_TYPE, SIGNED_URL_LIFETIME_SECONDS, type MediaStore } from './MediaStore';

export type S3Settings = {
  /** Address of the service, without the bucket or a trailing slash. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
};

const REQUEST_TIMEOUT_MS = 15_000;

const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string(), LastModified: z.string() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

/** Adapter for any S3-compatible service, with path-style addresses. */
export function createS3MediaStore(
  { endpoint, bucket, ...credentials }: S3Settings,
  getCurrentTimeMs: () => number,
): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const listingParser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'Contents' });
  const bucketUrl = `${endpoint}/${bucket}`;
  const getObjectUrl = (key: string): string => `${bucketUrl}/${key.split('/').map(encodeURIComponent).join('/')}`;

  /** Resolves with the reply's body, or with null for status 404 if `mayBeMissing`. */
  async function sendRequest(
    method: string,
    url: string,
    { mayBeMissing, ...options }: RequestInit & { mayBeMissing?: boolean } = {},
  ): Promise<Buffer | null> {
    const response = await client
      .fetch(url, { ...options, method, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
      .catch((error: unknown) => {
        throw new HttpError('upstreamFailure', 'The media store is unreachable.', { cause: error });
      });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    if (response.status === 404 && mayBeMissing) return null;
    throw new HttpError('upstreamFailure', `The media store answered ${method} with status ${response.status}.`);
  }

  async function signUrl(method: string, key: string, headers: Record<string, string> = {}): Promise<string> {
    const datetime = new Date(getCurrentTimeMs()).toISOString().replace(/[:-]|\.\d+/g, '');
    const url = `${getObjectUrl(key)}?X-Amz-Expires=${SIGNED_URL_LIFETIME_SECONDS}`;
    // Without `allHeaders` the signature omits Content-Length, and an upload could have any size.
    return (await client.sign(url, { method, headers, aws: { signQuery: true, allHeaders: true, datetime } })).url;
  }

  return {
    put: async (key, bytes) => {
      const headers = { 'Content-Type': PHOTO_CONTENT_TYPE };
      await sendRequest('PUT', getObjectUrl(key), { headers, body: Buffer.from(bytes) });
    },
    get: (key) => sendRequest('GET', getObjectUrl(key), { mayBeMissing: true }),
    hasObject: async (key) => (await sendRequest('HEAD', getObjectUrl(key), { mayBeMissing: true })) !== null,
    getUrl: (key) => signUrl('GET', key),
    createUploadTarget: async (key, byteCount) => {
      // HTTP clients set Content-Length themselves.
      const headers = { 'Content-Type': PHOTO_CONTENT_TYPE };
      return { uploadUrl: await signUrl('PUT', key, { ...headers, 'Content-Length': String(byteCount) }), headers };
    },
    delete: async (key) => {
      await sendRequest('DELETE', getObjectUrl(key), { mayBeMissing: true });
    },

    async *listPages(prefix) {
      const query = new URLSearchParams({ 'list-type': '2', prefix });
      for (;;) {
        const body = await sendRequest('GET', `${bucketUrl}?${query.toString()}`);
        const { Contents, NextContinuationToken } = listingSchema.parse(
          listingParser.parse(String(body)),
        ).ListBucketResult;
        yield Contents.map(({ Key, LastModified }) => ({ key: Key, modifiedAtMs: Date.parse(LastModified) }));
        if (!NextContinuationToken) return;
        query.set('continuation-token', NextContinuationToken);
      }
    },
  };
}
