import {type ChildProcess, execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {freePort} from '../../../../scripts/lib/free-port.js';
import {postgres} from '../../../../scripts/lib/programs.js';

export interface PostgresCluster {
  /** Connects as the superuser, who may create databases. */
  url: string;
  /** Ends every connection and keeps the data. A crash skips the checkpoint, so the next start recovers from the log. */
  stop(options?: {crash?: boolean}): Promise<void>;
  /** Starts again on the same port. */
  start(): Promise<void>;
  remove(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
export function clusterOwner(): {uid: number; gid: number} | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'postgres']));
  return {uid: id('-u'), gid: id('-g')};
}

export function untilLogged(
  server: ChildProcess,
  words: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let log = '';
    server.stderr!.on('data', function read(chunk) {
      log += chunk;
      if (!log.includes(words)) return;
      server.stderr!.off('data', read).resume();
      resolve();
    });
    server.once('exit', () =>
      reject(new Error(`${server.spawnfile} ended:\n${log}`)),
    );
  });
}

/** A throw-away cluster on a free loopback port. Only benchmarks need `durable`: killing a process loses nothing without it. */
export async function startPostgresCluster({
  durable = false,
} = {}): Promise<PostgresCluster> {
  const bin = postgres.find();
  if (!bin) throw new Error(postgres.howToGet);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-postgres-'));
  const owner = clusterOwner();
  if (owner) fs.chownSync(folder, owner.uid, owner.gid);
  const options = {...owner, cwd: folder};
  execFileSync(
    path.join(bin, 'initdb'),
    [
      '-D',
      folder,
      '-U',
      'erp',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-locale',
      '--no-sync',
    ],
    options,
  );
  const port = await freePort();
  const settings = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    fsync: durable,
  }).map(([name, value]) => `--${name}=${value}`);

  let server: ChildProcess | undefined;
  const cluster: PostgresCluster = {
    url: `postgres://erp@127.0.0.1:${port}/postgres`,
    async start() {
      server = spawn(path.join(bin, 'postgres'), ['-D', folder, ...settings], {
        ...options,
        stdio: ['ignore', 'ignore', 'pipe'],
      });
      await untilLogged(server, 'ready to accept connections');
    },
    async stop({crash = false} = {}) {
      if (server?.kill(crash ? 'SIGQUIT' : 'SIGINT'))
        await once(server, 'exit');
    },
    async remove() {
      await cluster.stop({crash: true});
      fs.rmSync(folder, {recursive: true, force: true});
    },
  };
  await cluster.start();
  return cluster;
}
