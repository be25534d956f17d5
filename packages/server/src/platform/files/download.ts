import {finished, Readable} from 'node:stream';
import {nameFile, type MemberCall} from '../http/route';
import type {Platform} from '../platform';
import {takingTurns} from '../turns';
import {csvFile} from './csv';
import type {FileContent} from './table';
import {xlsxFile} from './xlsx';

export const TABLE_FORMATS = ['csv', 'xlsx'] as const;
export const TABLE_FILE = {csv: csvFile, xlsx: xlsxFile};

const MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

/** A client that takes nothing for this long loses its turn. */
const LONGEST_STALL_MS = 30_000;

export interface Download {
  /** Without its ending; of our own making, and in ASCII. */
  name: string;
  format: keyof typeof MEDIA_TYPES;
  /** A generator, so that nothing is read before its turn. */
  content: FileContent;
}

async function* lettingOthersIn(
  content: FileContent,
): AsyncGenerator<string | Uint8Array> {
  const letOthersIn = takingTurns();
  for await (const piece of content) {
    yield piece;
    await letOthersIn();
  }
}

/**
 * A route's answer that is made only as fast as the client takes it. Refuse before
 * calling this: a failure in `content` can only break the connection off.
 */
export async function download(
  {heavy}: Platform,
  {workspaceId, reply}: MemberCall<unknown>,
  {name, format, content}: Download,
): Promise<Readable> {
  const leave = await heavy.downloads.enter(workspaceId);
  finished(reply.raw, leave);
  reply.raw.setTimeout(LONGEST_STALL_MS, () => reply.raw.destroy());
  nameFile(reply.type(MEDIA_TYPES[format]), `${name}.${format}`);
  return Readable.from(lettingOthersIn(content), {objectMode: false});
}
