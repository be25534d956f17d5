import fs from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';

/** The path of the link in the last mail to this address. */
export async function mailedLink(server, to) {
  const folder = path.join(server.dataDir, 'mail');
  const find = () =>
    (fs.existsSync(folder) ? fs.readdirSync(folder).sort() : [])
      .map(name => fs.readFileSync(path.join(folder, name), 'utf8'))
      .findLast(mail => mail.startsWith(`To: ${to}`))
      ?.match(/http:\/\/[^/]+(\S+)/)?.[1];
  await expect.poll(find).toBeDefined();
  return find();
}
