import {execFileSync} from 'node:child_process';
import type {ApiUser} from './api-user';

export async function pdfBytes(api: ApiUser, route: string, language = 'en') {
  const reply = await api.fetch('GET', route, undefined, {
    'accept-language': language,
  });
  if (reply.headers.get('content-type') !== 'application/pdf')
    throw new Error(`${route}: ${reply.status} ${await reply.text()}`);
  return Buffer.from(await reply.arrayBuffer());
}

/** The text of each page, with its columns one space apart. */
export function pagesOfPdf(input: Buffer) {
  return execFileSync('pdftotext', ['-layout', '-', '-'], {input})
    .toString()
    .replace(/[ \u00a0]+/g, ' ')
    .split('\f')
    .slice(0, -1);
}

export async function pdfPages(api: ApiUser, route: string, language = 'en') {
  return pagesOfPdf(await pdfBytes(api, route, language));
}

export async function pdfText(api: ApiUser, route: string, language = 'en') {
  return (await pdfPages(api, route, language)).join('\n');
}
