import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import {ApiUser} from '../../packages/server/test/support/api-user';
import {
  ServerProcess,
  type Settings,
} from '../../packages/server/test/support/server-process';
import {signIn} from './sign-in';

interface WorkerFixtures {
  /** Extra settings for the server: `test.use({serverEnv: {…}})` at the top of a file. */
  serverEnv: Settings;
  server: ServerProcess;
}

interface TestFixtures {
  /** The owner of a new, empty workspace. */
  api: ApiUser;
  /** `page`, signed in as `api`'s user. */
  app: Page;
  /** Another device, with storage of its own, signed in as the given user. */
  openDevice(user: ApiUser, options?: BrowserContextOptions): Promise<Page>;
  /** Uncaught errors and requests to other hosts, on any device. A test that ends with one fails. */
  pageProblems: string[];
}

function watch(context: BrowserContext, problems: string[]) {
  context.on('weberror', event =>
    problems.push(event.error().stack ?? String(event.error())),
  );
  context.on('request', request => {
    const {protocol, hostname} = new URL(request.url());
    if (
      protocol.startsWith('http') &&
      !['127.0.0.1', 'localhost'].includes(hostname)
    ) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, {scope: 'worker', option: true}],
  server: [
    async ({serverEnv}, use) => {
      const server = await ServerProcess.start(serverEnv);
      await use(server);
      await server.remove();
    },
    {scope: 'worker'},
  ],
  baseURL: async ({server}, use, testInfo) => {
    const logStart = server.log.length;
    await use(server.url);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', {body: server.log.slice(logStart)});
    }
  },
  pageProblems: [
    async ({context}, use) => {
      const problems: string[] = [];
      watch(context, problems);
      await use(problems);
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],
  api: async ({server}, use) => use(await ApiUser.owner(server.url)),
  app: async ({page, api}, use) => {
    await signIn(page, api);
    await use(page);
  },
  openDevice: async ({browser, pageProblems}, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, pageProblems);
      const page = await context.newPage();
      await signIn(page, user);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {ApiUser, expect, ServerProcess, signIn};
export {button, field, inSheet, sheet} from './locators';
export {DESKTOP, PHONE} from './screens';
export {register, signUp} from './sign-in';
