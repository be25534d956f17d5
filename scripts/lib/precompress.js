import fs from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';

/** Browsers ask for Brotli only over HTTPS and on localhost. */
const PACKERS = {
  // The two qualities above this one take ten times as long.
  br: bytes =>
    promisify(zlib.brotliCompress)(bytes, {
      params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 9},
    }),
  gz: bytes => promisify(zlib.gzip)(bytes, {level: 9}),
};

/** Writes compressed copies beside a folder's files, which the server then sends as they are. */
export async function precompress(folder) {
  const files = (await fs.readdir(folder)).map(name => path.join(folder, name));
  await Promise.all(
    files.flatMap(file =>
      Object.entries(PACKERS).map(async ([ending, pack]) =>
        fs.writeFile(`${file}.${ending}`, await pack(await fs.readFile(file))),
      ),
    ),
  );
}
