import fs from 'node:fs';
import {createRequire} from 'node:module';
import os from 'node:os';
import path from 'node:path';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';
import {chromium} from '../../scripts/lib/programs.js';

const WIDTH = 640;
const HEIGHT = 480;
const BAR_WIDTH = 4;
const VIDEO = path.join(os.tmpdir(), `erp-camera-${process.pid}.y4m`);
process.once('exit', () => fs.rmSync(VIDEO, {force: true}));

/** For `test.use` at the top of a file: a browser whose camera shows what `showToCamera` last drew. */
export const fakeCamera = {
  launchOptions: {
    executablePath: chromium.find(),
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO}`,
    ],
  },
};

/** Draws an EAN-13 as a video of one frame. Call it before the app opens the camera. */
export async function showToCamera(barcode: string) {
  const wasm = createRequire(import.meta.url).resolve(
    'zxing-wasm/writer/zxing_writer.wasm',
  );
  // Without this the writer would be fetched from a CDN.
  prepareZXingModule({overrides: {wasmBinary: fs.readFileSync(wasm) as never}});
  const {symbol, error} = await writeBarcode(barcode, {format: 'EAN13'});
  if (error) throw new Error(error);

  const left = (WIDTH - symbol.width * BAR_WIDTH) / 2;
  const line = Uint8Array.from({length: WIDTH}, (_, x) => {
    const bar = Math.floor((x - left) / BAR_WIDTH);
    return bar >= 0 && bar < symbol.width ? symbol.data[bar] : 255;
  });
  fs.writeFileSync(
    VIDEO,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 C420jpeg\nFRAME\n`),
      ...Array(HEIGHT).fill(line),
      Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
    ]),
  );
}
