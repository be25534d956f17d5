import fs from 'node:fs';
import {createRequire} from 'node:module';
import {inRoot, readJson, runNpm} from './project.js';

function isInstalled() {
  const record = inRoot('node_modules/.package-lock.json');
  if (!fs.existsSync(record)) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson(inRoot('package-lock.json')).packages).every(
    ([folder, wanted]) =>
      !folder.includes('node_modules/') ||
      wanted.optional ||
      (folder in installed && installed[folder].version === wanted.version),
  );
}

/** The driver is compiled for one major version of Node, and not at all if install scripts were off. */
function sqliteLoads() {
  try {
    const Database = createRequire(inRoot('package.json'))('better-sqlite3');
    new Database(':memory:').close();
    return true;
  } catch {
    return false;
  }
}

export function installMissing() {
  if (!isInstalled()) {
    console.error('Installing libraries. The first time takes a few minutes.');
    runNpm(['install', '--no-save', '--include=dev']);
  }
  if (!sqliteLoads()) runNpm(['rebuild', 'better-sqlite3']);
}
