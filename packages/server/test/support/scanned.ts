import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

/** As coarse as a label printer's dots. */
const DPI = 203;

prepareZXingModule({
  overrides: {
    wasmBinary: fs.readFileSync(
      createRequire(import.meta.url).resolve(
        'zxing-wasm/reader/zxing_reader.wasm',
      ),
    ),
  },
});

/** What a scanner reads on a printed page, or on the part at `[x, y, width, height]` in millimetres. */
export async function scanned(pdf: Buffer, page = 1, part: number[] = []) {
  const crop = part.flatMap((mm, at) => [
    `-${'xyWH'[at]}`,
    Math.round((mm * DPI) / 25.4),
  ]);
  const png = execFileSync(
    'pdftoppm',
    ['-png', '-gray', '-r', DPI, '-f', page, '-l', page, ...crop].map(String),
    {input: pdf},
  );
  const found = await readBarcodes(png);
  return found.map(({format, text}) => `${format} ${text}`);
}
