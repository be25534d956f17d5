import fs from 'node:fs';
import {inRoot} from '../../scripts/lib/project.js';

/** The path of every screen that a module declares, such as `/orders/:id`. */
export function declaredPaths(): string[] {
  const modules = inRoot('packages/app/src/modules');
  return fs
    .readdirSync(modules, {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith('index.ts'))
    .flatMap(file => [
      ...fs
        .readFileSync(`${modules}/${file}`, 'utf8')
        .matchAll(/path: '([^']*)'/g),
    ])
    .map(([, path]) => `/${path}`);
}
