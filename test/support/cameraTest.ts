import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { CHROMIUM } from '@tumwell/dev/browser/chromium';

import { test as base } from './serverTest';

/** Each method grants camera permission and sets the frame that the next camera stream shows. */
interface FakeCamera {
  showImage(url: string): Promise<void>;
  showBarcode(code: string, format?: 'EAN13' | 'UPCA'): Promise<void>;
}

const FRAME_SIZE = { width: 720, height: 1280 };

async function createBarcodeUrl(code: string, format: 'EAN13' | 'UPCA') {
  const wasm = await readFile(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  const { svg } = await writeBarcode(code, { format, scale: 3 });
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** Extends the server test with Chromium's fake camera, which plays the file at `videoPath`. */
export const test = base.extend<{ camera: FakeCamera }, { videoPath: string }>({
  videoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures from this pattern
    async ({}, use) => {
      const directory = await mkdtemp(join(tmpdir(), 'tumwell-camera-'));
      await use(join(directory, 'video.mjpeg'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    async ({ videoPath }, use) => {
      const args = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ];
      await use({ ...CHROMIUM, args: [...CHROMIUM.args, ...args] });
    },
    { scope: 'worker' },
  ],
  camera: async ({ browser, context, videoPath }, use) => {
    // A single JPEG is a valid one-frame MJPEG video.
    async function writeFrame(cssBackground: string) {
      const page = await browser.newPage({ viewport: FRAME_SIZE });
      await page.setContent(`<html style="height: 100%; background: ${cssBackground}"></html>`);
      await page.screenshot({ path: videoPath, type: 'jpeg' });
      await page.close();
      await context.grantPermissions(['camera']);
    }

    await use({
      showImage: (url) => writeFrame(`#C8A27A url(${url}) 50% 40% / 700px no-repeat`),
      async showBarcode(code, format = 'EAN13') {
        await writeFrame(`#8A3B2E url(${await createBarcodeUrl(code, format)}) 50% 45% no-repeat`);
      },
    });
  },
});

export { expect } from './serverTest';
