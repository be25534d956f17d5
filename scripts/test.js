import os from 'node:os';
import {buildStale} from './lib/builds.js';
import {installMissing} from './lib/install.js';
import {chromium, isAvailable} from './lib/programs.js';
import {appFolder, toolScript} from './lib/project.js';
import {runLanes} from './lib/suites.js';

installMissing();
await buildStale(['server']);

// The journeys take a worker for each core. These fill the moments in which those wait.
const halfTheCores = Math.ceil(os.availableParallelism() / 2);
// The server's suite takes longest on its second database.
const projects = process.env.CI ? [] : ['--project=!server-postgres'];
const vitest = {
  name: 'vitest',
  args: [
    toolScript('vitest'),
    'run',
    `--maxWorkers=${halfTheCores + 1}`,
    ...projects,
  ],
  env: {WITHOUT_CI_TESTS: 'true'},
};
const jest = {
  name: 'jest',
  args: [toolScript('jest'), `--maxWorkers=${halfTheCores}`],
  cwd: appFolder,
};
const journeys = {
  name: 'journeys',
  args: ['scripts/e2e.js', '--project=journeys'],
};

await runLanes([vitest, jest], isAvailable(chromium) ? [journeys] : []);
