import {defineConfig, type TestProjectInlineConfiguration} from 'vitest/config';
import {noSkipsReporter} from './scripts/lib/no-skips-reporter.ts';
import {isAvailable, postgres} from './scripts/lib/programs.js';

const freezeRecords = '../domain/test/freeze-records.ts';

function project(
  folder: string,
  test: TestProjectInlineConfiguration['test'] = {},
): TestProjectInlineConfiguration {
  return {
    test: {
      name: folder,
      root: `packages/${folder}`,
      include: ['test/**/*.test.ts'],
      exclude: process.env.WITHOUT_CI_TESTS ? ['**/*.ci.test.ts'] : [],
      setupFiles: [freezeRecords],
      testTimeout: 60_000,
      hookTimeout: 60_000,
      ...test,
    },
  };
}

const buildServer = 'test/support/build-global-setup.ts';
const serverOnPostgres = project('server', {
  name: 'server-postgres',
  globalSetup: [buildServer, 'test/support/postgres-global-setup.ts'],
  setupFiles: [freezeRecords, 'test/support/postgres-environment.ts'],
});

export default defineConfig({
  test: {
    reporters: process.env.CI ? ['default', noSkipsReporter] : ['default'],
    projects: [
      ...['domain', 'store', 'client', 'stand-ins', 'ui'].map(name =>
        project(name),
      ),
      project('server', {name: 'server-sqlite', globalSetup: buildServer}),
      ...(isAvailable(postgres) ? [serverOnPostgres] : []),
    ],
  },
});
