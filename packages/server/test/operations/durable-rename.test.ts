import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {renameDurably} from '../../src/operations/backup-files';

test('a backup is synced before it gets its name, and its folder after', async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-rename-'));
  const partial = path.join(folder, 'copy.partial');
  fs.writeFileSync(partial, 'data');
  const synced: object[] = [];
  const {open} = fs.promises;
  const spy = vi.spyOn(fs.promises, 'open');
  spy.mockImplementation(async (file, flags) => {
    const handle = await open(file, flags);
    const sync = handle.sync.bind(handle);
    handle.sync = async () => {
      await sync();
      synced.push({file, names: fs.readdirSync(folder)});
    };
    return handle;
  });
  onTestFinished(() => {
    spy.mockRestore();
    fs.rmSync(folder, {recursive: true});
  });

  await renameDurably(partial, path.join(folder, 'copy.sqlite'));

  expect(synced).toEqual([
    {file: partial, names: ['copy.partial']},
    ...(process.platform === 'win32'
      ? []
      : [{file: folder, names: ['copy.sqlite']}]),
  ]);
});
