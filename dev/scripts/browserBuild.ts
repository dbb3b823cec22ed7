import { once } from 'node:events';
import { copyFile, mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { startProcess } from './childProcesses';
import { DEV_DIRECTORY, GENERATED_DIRECTORY, localStack } from './localStack';

const VENDOR_FILES = [
  'zxing-wasm/reader/zxing_reader.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Copies the barcode and OCR engines to `/vendor`; by default their libraries load them from a CDN. */
export async function copyVendorFiles(): Promise<void> {
  const outputDirectory = path.join(DEV_DIRECTORY, 'public/vendor');
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    VENDOR_FILES.map((file) => copyFile(require.resolve(file), path.join(outputDirectory, path.basename(file)))),
  );
}

/** Exports the dev entry point as an optimized browser build and serves it at `localStack.appUrl`. */
export async function serveBrowserBuild(): Promise<void> {
  const outputDirectory = path.join(GENERATED_DIRECTORY, 'web');
  await copyVendorFiles();
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  const exitCode = await startProcess('expo', exportArguments, { cwd: DEV_DIRECTORY }).exitCode;
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
  await once(
    createServer(sirv(outputDirectory, { single: true, etag: true })).listen(localStack.ports.app, '127.0.0.1'),
    'listening',
  );
}
