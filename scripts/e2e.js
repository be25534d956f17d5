import {buildStale} from './lib/builds.js';
import {chromium, isAvailable} from './lib/programs.js';
import {runTool} from './lib/project.js';

if (isAvailable(chromium)) {
  await buildStale();
  runTool('@playwright/test', ['test', ...process.argv.slice(2)]);
}
