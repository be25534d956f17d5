import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {delay} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {WorkThread} from '../src/platform/work-thread';

/** Echoes each task but `hang`, which it never answers. */
function echoThread(longestMs?: number) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-thread-'));
  const file = path.join(folder, 'echo.mjs');
  fs.writeFileSync(
    file,
    `import {parentPort} from 'node:worker_threads';
    parentPort.on('message', task => task === 'hang' || parentPort.postMessage(task));`,
  );
  const thread = new WorkThread<string, string>({
    beside: pathToFileURL(file).href,
    name: 'echo',
    mostWaiting: 2,
    longestMs,
  });
  onTestFinished(async () => {
    await thread.close();
    fs.rmSync(folder, {recursive: true});
  });
  return thread;
}

test('closing fails the work under way, the work that waits, and later work', async () => {
  const thread = echoThread();
  expect(await thread.run('a')).toBe('a');
  const open = Promise.allSettled([thread.run('hang'), thread.run('b')]);
  await delay(10);
  await thread.close();

  expect(await open).toMatchObject([
    {status: 'rejected'},
    {status: 'rejected'},
  ]);
  await expect(thread.run('c')).rejects.toThrow('aborted');
});

test('work that takes too long fails', async () => {
  await expect(echoThread(50).run('hang')).rejects.toThrow('aborted');
});
