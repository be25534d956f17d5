import {spawn} from 'node:child_process';
import {once} from 'node:events';
import readline from 'node:readline';
import {root} from './project.js';

/** Runs Node with these arguments beside other suites, so each line of its output carries the suite's name. */
async function runSuite({name, args, cwd = root, env}) {
  const startedAt = performance.now();
  const child = spawn(process.execPath, args, {
    cwd,
    env: {...process.env, ...env},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    readline
      .createInterface({input})
      .on('line', line => console.log(`[${name}] ${line}`));
  }
  const [status] = await once(child, 'close');
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  if (status !== 0) process.exitCode = 1;
  return `${name}: ${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s`;
}

/** Lanes run side by side, and the suites of a lane in turn. A failure fails the script once all have run. */
export async function runLanes(...lanes) {
  const verdicts = [];
  await Promise.all(
    lanes.map(async suites => {
      for (const suite of suites) verdicts.push(await runSuite(suite));
    }),
  );
  console.log(`\n${verdicts.join('\n')}`);
}
