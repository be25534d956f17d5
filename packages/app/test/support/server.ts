import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {NO_OUTSIDE_SERVICES} from '../../../server/test/support/outside-services';

const PROGRAM = path.resolve(__dirname, '../../../../bin/erp.js');

/** The built server on a free port and a temporary folder. Jest cannot load the other suites' ES modules that do this. */
export async function startServer() {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-data-'));
  const env = {...NO_OUTSIDE_SERVICES, PORT: '0', DATA_DIR: dataDir};
  const child = spawn(process.execPath, [PROGRAM, 'serve'], {
    env,
    cwd: dataDir,
  });
  const ended = once(child, 'close');
  let log = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const output of [child.stdout, child.stderr])
      output.on('data', chunk => {
        const port = (log += chunk).match(/http:\/\/[\w.]+:(\d+)\D/)?.[1];
        if (port) resolve(`http://127.0.0.1:${port}`);
      });
    ended.then(() => reject(new Error(`The server did not start:\n${log}`)));
  });
  return {
    url,
    async stop() {
      child.kill('SIGKILL');
      await ended;
      fs.rmSync(dataDir, {recursive: true, force: true});
    },
  };
}
