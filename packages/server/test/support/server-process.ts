import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {freePort} from '../../../../scripts/lib/free-port.js';
import {inRoot} from '../../../../scripts/lib/project.js';
import {NO_OUTSIDE_SERVICES} from './outside-services';

const CLOCK_TICK_MS = 10;

export type Settings = Record<string, string | undefined>;

/** The built `erp serve` as a process of its own, on a free port and a temporary data folder. */
export class ServerProcess {
  /** Everything that it has printed. */
  log = '';
  program = inRoot('bin/erp.js');
  private process?: ChildProcess;

  private constructor(
    readonly port: number,
    readonly dataDir: string,
    private settings: Settings,
  ) {}

  static async create(settings: Settings = {}) {
    const dataDir =
      settings.DATA_DIR ?? fs.mkdtempSync(path.join(os.tmpdir(), 'erp-data-'));
    return new ServerProcess(await freePort(), dataDir, settings);
  }

  static async start(settings: Settings = {}) {
    const server = await ServerProcess.create(settings);
    await server.start();
    return server;
  }

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  /** Built from scratch, so that a developer's own DATABASE_URL or SMTP settings never reach a test. */
  get env() {
    return {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: String(this.port),
      DATA_DIR: this.dataDir,
      ...NO_OUTSIDE_SERVICES,
      ...this.settings,
    };
  }

  /** Starts on the same port and data. New settings add to the earlier ones. */
  async start(settings: Settings = {}) {
    this.settings = {...this.settings, ...settings};
    const child = spawn(process.execPath, [this.program, 'serve'], {
      env: this.env,
      cwd: os.tmpdir(),
    });
    this.process = child;
    for (const output of [child.stdout, child.stderr]) {
      output.on('data', chunk => (this.log += chunk));
    }
    let hasEnded = false;
    child.once('close', () => (hasEnded = true));
    while (!(await this.isHealthy())) {
      if (hasEnded) throw new Error(`The server did not start:\n${this.log}`);
      await sleep(25);
    }
  }

  /** Resolves with the exit code once the process has ended. */
  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    if (this.process?.kill(signal)) await once(this.process, 'close');
    return this.process?.exitCode;
  }

  async restart(settings: Settings = {}) {
    await this.stop();
    await this.start(settings);
  }

  async remove() {
    await this.stop();
    fs.rmSync(this.dataDir, {recursive: true, force: true});
  }

  /** Runs another `erp` command with this server's settings, to its end. */
  async run(args: string[], settings: Settings = {}) {
    const child = spawn(process.execPath, [this.program, ...args], {
      env: {...this.env, ...settings},
      cwd: this.dataDir,
      timeout: 50_000,
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', chunk => (output += chunk));
    const [status] = await once(child, 'close');
    return {status, output};
  }

  /** The most memory that it has held since it started. Linux only. */
  peakMemoryMb() {
    const status = fs.readFileSync(`/proc/${this.process!.pid}/status`, 'utf8');
    return Math.round(Number(/VmHWM:\s+(\d+)/.exec(status)![1]) / 1024);
  }

  /** The processor time of all its threads since it started. Linux only. */
  processorMs() {
    const stat = fs.readFileSync(`/proc/${this.process!.pid}/stat`, 'utf8');
    const [user, system] = stat.split(') ')[1].split(' ').slice(11, 13);
    return (Number(user) + Number(system)) * CLOCK_TICK_MS;
  }

  private isHealthy() {
    return fetch(`${this.url}/api/health`).then(
      reply => reply.ok,
      () => false,
    );
  }
}
