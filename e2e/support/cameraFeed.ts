import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { getChromiumOptions } from '../../dev/scripts/chromium';
import { test as baseTest } from './fixtures';

const MODULE_PIXELS = 4;

/** A greyscale image with one byte per pixel. Both dimensions are even. */
export type Frame = { width: number; height: number; luma: Buffer };

function createBlankFrame(): Frame {
  return { width: 640, height: 480, luma: Buffer.alloc(640 * 480, 235) };
}

export async function createBarcodeFrame(code: string, format = 'EAN13'): Promise<Frame> {
  const wasmBinary = await readFile(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const { symbol, error } = await writeBarcode(code, { format });
  if (error) throw new Error(error);
  const frame = createBlankFrame();
  const left = (frame.width - symbol.width * MODULE_PIXELS) / 2;
  for (let row = 160; row < 320; row += 1) {
    for (let moduleIndex = 0; moduleIndex < symbol.width; moduleIndex += 1) {
      const offset = row * frame.width + left + moduleIndex * MODULE_PIXELS;
      if (symbol.data[moduleIndex] === 0) frame.luma.fill(16, offset, offset + MODULE_PIXELS);
    }
  }
  return frame;
}

/** Writes a one-frame YUV4MPEG2 video. The rename keeps the previous file intact for a camera that has it open. */
async function writeFeed(feedPath: string, { width, height, luma }: Frame) {
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await mkdir(path.dirname(feedPath), { recursive: true });
  await writeFile(`${feedPath}.next`, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
  await rename(`${feedPath}.next`, feedPath);
}

/** Runs in a Chromium whose camera is allowed. From its next start, the camera shows what `setCameraFrame` sets. */
export const cameraTest = baseTest.extend<{ setCameraFrame: (frame: Frame) => Promise<void> }, { feedPath: string }>({
  feedPath: [
    async ({ browserName }, provideFixture, { project, workerIndex }) => {
      const feedPath = path.join(project.outputDir, `camera-${browserName}-${workerIndex}.y4m`);
      await writeFeed(feedPath, createBlankFrame());
      await provideFixture(feedPath);
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ feedPath }, provideFixture) =>
    provideFixture(
      getChromiumOptions([
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${feedPath}`,
      ]),
    ),
  setCameraFrame: async ({ feedPath }, provideFixture) => {
    await provideFixture((frame) => writeFeed(feedPath, frame));
    await writeFeed(feedPath, createBlankFrame());
  },
});
