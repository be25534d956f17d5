import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {run, runNpm} from './project.js';

const COMMITS = {'0.1.0': 'e1248df'};

/** Installs and builds a release from this repository's history, once, and gives its `erp` command. */
export function releasedProgram(version) {
  const folder = path.join(os.tmpdir(), `erp-release-${COMMITS[version]}`);
  const stamp = path.join(folder, 'built');
  if (!fs.existsSync(stamp)) {
    fs.rmSync(folder, {recursive: true, force: true});
    fs.mkdirSync(folder);
    const archive = path.join(folder, 'source.tar');
    run('git', ['archive', '--output', archive, COMMITS[version]]);
    run('tar', ['-xf', archive], {cwd: folder});
    runNpm(['ci'], {cwd: folder});
    fs.writeFileSync(stamp, '');
  }
  return path.join(folder, 'bin/erp.js');
}
