import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { PassThrough, pipeline, Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';

const CHUNK_BYTE_COUNT = 1 << 18;
const MAX_LINE_LENGTH = 10_000_000;

export type ExportLines = {
  /** Batches of lines in file order. Throws when the download breaks off or the gzip stream is truncated. */
  batches: AsyncIterable<string[]>;
  /** Returns the share of the source that has been read, or null when its length is unknown. */
  getReadFraction: () => number | null;
};

async function openSource(source: string): Promise<{ stream: Readable; byteCount: number; fileName: string }> {
  if (!/^https?:\/\//i.test(source)) {
    const { size } = await stat(source);
    return { stream: createReadStream(source), byteCount: size, fileName: source };
  }
  const response = await fetch(source);
  if (!response.ok || !response.body) throw new Error(`${source} returned HTTP ${response.status}.`);
  return {
    stream: Readable.fromWeb(response.body as ReadableStream),
    byteCount: Number(response.headers.get('content-length')),
    fileName: new URL(source).pathname,
  };
}

async function* splitLines(chunks: AsyncIterable<Buffer>): AsyncGenerator<string[]> {
  const decoder = new TextDecoder();
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_LINE_LENGTH) throw new Error(`A line is longer than ${MAX_LINE_LENGTH} characters.`);
    yield lines;
  }
  yield [partialLine];
}

/** Opens the UTF-8 file at the path or URL `source`. A name that ends in `.gz` is decompressed. */
export async function openExportLines(source: string): Promise<ExportLines> {
  const { stream, byteCount, fileName } = await openSource(source);
  const output = /\.gz$/i.test(fileName) ? createGunzip({ chunkSize: CHUNK_BYTE_COUNT }) : new PassThrough();
  // `pipeline` destroys `output` with the error, which its reader then receives.
  pipeline(stream, output, () => undefined);
  let readByteCount = 0;
  stream.on('data', (chunk: Buffer) => (readByteCount += chunk.length));
  return {
    batches: splitLines(output),
    getReadFraction: () => (byteCount > 0 ? Math.min(1, readByteCount / byteCount) : null),
  };
}
