import fs from 'node:fs';
import {inRoot, runTool} from './lib/project.js';

for (const name of fs.readdirSync(inRoot('packages'))) {
  const project = `packages/${name}/tsconfig.json`;
  if (fs.existsSync(inRoot(project))) {
    runTool('typescript', ['--project', project], {name: 'tsc'});
  }
}
