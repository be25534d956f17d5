import type {Reporter, TestModule} from 'vitest/node';

/** Fails a run in which some test was skipped in every project. One meant for a single database still runs once. */
export const noSkipsReporter: Reporter = {
  onTestRunEnd(modules: readonly TestModule[]) {
    const named = (state: 'skipped' | 'passed' | 'failed'): string[] =>
      modules.flatMap(({moduleId, children}) =>
        [...children.allTests(state)].map(
          test => `${moduleId}: ${test.fullName}`,
        ),
      );
    const ran = new Set([...named('passed'), ...named('failed')]);
    for (const name of new Set(named('skipped'))) {
      if (ran.has(name)) continue;
      console.error(`Skipped, which CI does not allow: ${name}`);
      process.exitCode = 1;
    }
  },
};
