import {Zip, ZipDeflate} from 'fflate';
import type {FileContent, Pieces} from './table';

export interface ZipEntry {
  /** Its path in the archive, which must be of our own making. */
  name: string;
  content: FileContent;
}

/** Packs each entry as it comes, and asks for the next only then. */
export async function* zipFile(
  entries: Pieces<ZipEntry>,
): AsyncGenerator<Uint8Array> {
  const packed: Uint8Array[] = [];
  const archive = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    packed.push(bytes);
  });
  for await (const {name, content} of entries) {
    const entry = new ZipDeflate(name, {level: 2});
    archive.add(entry);
    for await (const piece of content) {
      entry.push(typeof piece === 'string' ? Buffer.from(piece) : piece);
      yield* packed.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  archive.end();
  yield* packed;
}
