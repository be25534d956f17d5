// Playwright drives only its own builds of Firefox and WebKit, so these go through WebDriver.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {expect} from '@playwright/test';
import {Builder} from 'selenium-webdriver';
import {freePort} from '../../scripts/lib/free-port.js';
import {inRoot} from '../../scripts/lib/project.js';

export const BROWSERS = {
  Firefox: (profile: string) => ({
    command: ['geckodriver'],
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': {
        args: ['-headless', '-width=500', '-height=900', '-profile', profile],
      },
    },
  }),
  WebKit: () => ({
    command: ['xvfb-run', '--auto-servernum', 'WebKitWebDriver'],
    capabilities: {
      browserName: 'WebKit',
      'webkitgtk:browserOptions': {
        binary: '/usr/bin/gjs',
        args: ['--module', inRoot('e2e/other-browsers/webkit-window.js')],
      },
    },
  }),
};

export async function launch(name: keyof typeof BROWSERS, profile: string) {
  const {command, capabilities} = BROWSERS[name](profile);
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  // In a group of its own, so that its display and browser end with it.
  const child = spawn(command[0], [...command.slice(1), `--port=${port}`], {
    env: {...process.env, HOME: profile, LANG: 'en_US.UTF-8'},
    stdio: 'ignore',
    detached: true,
  });
  await once(child, 'spawn');
  const stop = async () => {
    process.kill(-child.pid!);
    await once(child, 'close');
  };
  try {
    await expect(() => fetch(`${url}/status`)).toPass({timeout: 60_000});
    const driver = await new Builder()
      .usingServer(url)
      .withCapabilities(capabilities)
      .build();
    return {driver, close: () => driver.quit().finally(stop)};
  } catch (error) {
    await stop();
    throw error;
  }
}
