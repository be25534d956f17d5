import {range} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {TestServer} from '../../server/test/support/test-server';
import {simulate} from './simulation/simulate';

const FIRST = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const COUNT = Number(process.env.SIMULATION_SEEDS ?? 6);

async function newServer() {
  const server = await new TestServer().start();
  onTestFinished(() => server.remove());
  return server;
}

let choices = 0;
let returned = 0;

test.each(range(FIRST, FIRST + COUNT))(
  'three devices agree after partitions, lost replies and restarts: seed %i',
  async seed => {
    const {commands, checkedChoices, returns} = await simulate(
      await newServer(),
      seed,
    );
    choices += checkedChoices;
    returned += returns;
    expect(commands).toBeGreaterThan(0);
  },
);

test('some of those seeds compared a conflict sheet with what was then stored', () => {
  expect(choices).toBeGreaterThan(0);
});

test('goods came back in some of those seeds', () => {
  expect(returned).toBeGreaterThan(0);
});

test('without idempotency keys, the same checks fail', async () => {
  const server = await newServer();
  const runAll = async () => {
    for (const seed of range(1, 6))
      await simulate(server, seed, {idempotency: false});
  };
  await expect(runAll()).rejects.toThrow(/version of|effects of/);
});
