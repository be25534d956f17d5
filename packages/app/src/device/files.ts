import {
  CachesDirectoryPath,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {fromByteArray, toByteArray} from 'base64-js';
import Share from 'react-native-share';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  name: string;
  /** Check it before reading. Null where the file's provider does not tell. */
  size: number | null;
  read(): Promise<Uint8Array>;
}

/** A user who closes a dialog causes no error. */
export interface Files {
  /** Lets the user keep the file: the system's save dialog, or a download. */
  save(file: OutgoingFile): Promise<void>;
  /** Opens the share sheet. A browser without one downloads the file. */
  share(file: OutgoingFile): Promise<void>;
  /** Opens the share sheet. A browser without one copies the text, and on plain HTTP can do neither. */
  shareText(text: string): Promise<'shared' | 'copied' | 'unavailable'>;
  /** `extensions`, such as `.csv`, filter a browser's dialog. Phones label file types too unreliably to filter. */
  pick(extensions?: string[]): Promise<PickedFile | null>;
  /** Removes the copies that saving, sharing and the PDF viewer leave in a phone's cache folder. */
  removeCached(): Promise<void>;
}

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
    return null;
  throw error;
}

async function cachedUri({name, bytes}: OutgoingFile): Promise<string> {
  const path = `${CachesDirectoryPath}/${name.replace(/[/\\:#?%]/g, '-')}`;
  await writeFile(path, fromByteArray(bytes), 'base64');
  return encodeURI(`file://${path}`);
}

async function readPicked(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURI(copy.localUri);
  const bytes = toByteArray(await readFile(path, 'base64'));
  await unlink(path);
  return bytes;
}

export const files: Files = {
  async save(file) {
    const saved = await saveDocuments({
      sourceUris: [await cachedUri(file)],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    }).catch(nullIfCancelled);
    if (saved?.[0].error) throw new Error(saved[0].error);
  },
  async share(file) {
    await Share.open({
      url: await cachedUri(file),
      type: file.mimeType,
      failOnCancel: false,
    });
  },
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
    return 'shared';
  },
  async removeCached() {
    const cached = await readDir(CachesDirectoryPath);
    // The folders there are the system's and other libraries'.
    await Promise.allSettled(
      cached.filter(entry => entry.isFile()).map(({path}) => unlink(path)),
    );
  },
  async pick() {
    const picked = await pick().catch(nullIfCancelled);
    if (!picked) return null;
    const [{uri, name, size}] = picked;
    return {name: name ?? '', size, read: () => readPicked(uri)};
  },
};
