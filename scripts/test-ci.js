import {toolScript} from './lib/project.js';
import {runLanes} from './lib/suites.js';

await runLanes([
  {name: 'vitest', args: [toolScript('vitest'), 'run', '.ci.test.ts']},
  {
    name: 'journeys',
    args: ['scripts/e2e.js', '--project=ci'],
  },
]);
