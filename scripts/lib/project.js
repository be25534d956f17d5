import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => path.join(root, ...parts);
export const appFolder = inRoot('packages/app');
export const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

/** Runs a command to its end and returns its output, if that was piped. A failure ends this script with the same status. */
export function run(command, args, options = {}) {
  const {status, error, stdout} = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    encoding: 'utf8',
    ...options,
  });
  if (error) throw error;
  if (status !== 0) {
    console.error(`${stdout ?? ''}Failed: ${command} ${args.join(' ')}`);
    process.exit(status ?? 1);
  }
  return stdout;
}

export const runNpm = (args, options) =>
  run('npm', args, {shell: process.platform === 'win32', ...options});

export function packageFolder(name) {
  return createRequire(path.join(appFolder, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    .map(folder => path.join(folder, name))
    .find(folder => fs.existsSync(folder));
}

/** The script of an installed package's command; `name` picks one where it has several. */
export function toolScript(packageName, name) {
  const folder = packageFolder(packageName);
  const {bin} = readJson(path.join(folder, 'package.json'));
  const script =
    typeof bin === 'string' ? bin : (bin[name] ?? Object.values(bin)[0]);
  return path.join(folder, script);
}

export const runTool = (packageName, args, {name, ...options} = {}) =>
  run(process.execPath, [toolScript(packageName, name), ...args], options);
