import fs from 'node:fs';
import path from 'node:path';
import {inRoot} from './project.js';

const onPath = names =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => names.map(name => path.join(folder, name)))
    .flatMap(file => [file, `${file}.exe`]);

/** The given file in each versioned subfolder of `parent`, newest first. */
const inVersions = (parent, file) =>
  (fs.existsSync(parent) ? fs.readdirSync(parent) : [])
    .sort((a, b) => b.localeCompare(a, 'en', {numeric: true}))
    .map(version => path.join(parent, version, file));

/** A setting wins, and one that points nowhere is an error rather than a reason to look elsewhere. */
function locate(setting, fromSetting, candidates) {
  const value = process.env[setting];
  if (!value) return candidates.find(file => fs.existsSync(file));
  const file = fromSetting(value);
  if (!fs.existsSync(file)) {
    throw new Error(`${setting} is set, but ${file} does not exist.`);
  }
  return file;
}

export const chromium = {
  name: 'Chromium',
  howToGet:
    'Install Chromium or Chrome (Debian: apt install chromium; macOS: brew install --cask google-chrome), or set CHROMIUM_PATH.',
  /** @returns {string | undefined} the browser's executable */
  find: () =>
    locate('CHROMIUM_PATH', file => file, [
      ...onPath(['chromium', 'chromium-browser', 'google-chrome', 'chrome']),
      '/Applications/Chromium.app/Contents/MacOS/Chromium',
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
      'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
    ]),
};

export const postgres = {
  name: 'PostgreSQL',
  howToGet:
    'Install PostgreSQL (Debian: apt install postgresql; macOS: brew install postgresql), or set POSTGRES_BIN to the folder that holds initdb.',
  /** @returns {string | undefined} the folder of initdb and postgres */
  find() {
    const initdb = locate(
      'POSTGRES_BIN',
      folder => path.join(folder, 'initdb'),
      [
        ...onPath(['initdb']),
        ...inVersions('/usr/lib/postgresql', 'bin/initdb'),
        ...inVersions('/opt/homebrew/opt', 'bin/initdb'),
        ...inVersions('/usr/local/opt', 'bin/initdb'),
        '/Applications/Postgres.app/Contents/Versions/latest/bin/initdb',
      ],
    );
    return initdb && path.dirname(fs.realpathSync(initdb));
  },
};

/** Whether a suite that needs the program can run. If not, says how to get it; under CI that is an error. */
export function isAvailable(program) {
  if (program.find()) return true;
  const message = `${program.name} was not found. ${program.howToGet}`;
  if (process.env.CI) throw new Error(message);
  console.warn(`Skipping the suites that need it: ${message}`);
  return false;
}

export const pgBouncer = {
  name: 'PgBouncer',
  howToGet:
    'Install it (Debian: apt install pgbouncer; macOS: brew install pgbouncer).',
  find: () =>
    [...onPath(['pgbouncer']), '/usr/sbin/pgbouncer'].find(file =>
      fs.existsSync(file),
    ),
};

export const pdfTools = {
  name: 'pdftotext',
  howToGet:
    'Install Poppler (Debian: apt install poppler-utils; macOS: brew install poppler).',
  find: () => onPath(['pdftotext']).find(file => fs.existsSync(file)),
};

/**
 * Other people's material, which the repository may not hold: real exports, recorded replies, the UBL-TR validator.
 * Only `*.ci.test.ts` and `*.ci.spec.ts` files may ask for it.
 */
export function referenceFile(name) {
  const folder = process.env.REFERENCE_FILES ?? inRoot('../shared');
  const file = path.resolve(folder, name);
  if (fs.existsSync(file)) return file;
  throw new Error(
    `${file} does not exist. Set REFERENCE_FILES to the folder that holds ${name}.`,
  );
}
