import {buildStale} from './lib/builds.js';
import {installMissing} from './lib/install.js';
import {runNpm, runTool} from './lib/project.js';

installMissing();
await buildStale();
runTool('vitest', ['run']);
runNpm(['test', '--workspace', 'packages/app']);
await import('./e2e.js');
