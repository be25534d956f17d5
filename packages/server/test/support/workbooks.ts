import {unzipSync} from 'fflate';
import {readSheet} from 'read-excel-file/node';
import type {ApiUser} from './api-user';

/** The named columns of each row, with a space between. */
export async function columns(workbook: Uint8Array, ...names: string[]) {
  const [header, ...rows] = await readSheet(Buffer.from(workbook));
  return rows.map(cells =>
    names
      .map(name => cells[header.indexOf(name)])
      .map(cell =>
        cell instanceof Date ? cell.toISOString().slice(5, 10) : (cell ?? '-'),
      )
      .join(' '),
  );
}

export async function accountantFiles(api: ApiUser, range: string) {
  const reply = await api.fetch('GET', `/exports/accountant?${range}`);
  return unzipSync(new Uint8Array(await reply.arrayBuffer()));
}
