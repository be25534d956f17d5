import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import os from 'node:os';
import path from 'node:path';
import plist from 'plist';
import {expect, onTestFinished, test} from 'vitest';
import {inRoot} from '../../../scripts/lib/project.js';
import {LOCAL_DOMAINS, serverAddressOf} from '../src/session/server-address';

const read = (file: string) =>
  fs.readFileSync(inRoot(`packages/app/${file}`), 'utf8');
const {NSAppTransportSecurity: security, UIApplicationSceneManifest: scenes} =
  plist.parse(read('ios/ErpOrders/Info.plist'));

test('the scene manifest names a delegate that starts React Native', () => {
  const [scene] =
    scenes.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const name = scene.UISceneDelegateClassName.split('.').at(-1);
  const delegate = read('ios/ErpOrders/AppDelegate.swift')
    .split(/^class /m)
    .find(each => each.startsWith(`${name}:`));
  expect(delegate).toContain('UIWindowSceneDelegate');
  expect(delegate).toContain('startReactNative');
});

test('the library fixes still find what they mend in the installed versions', () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-libraries-'));
  onTestFinished(() => fs.rmSync(folder, {recursive: true}));
  const {resolve} = createRequire(inRoot('packages/app/package.json'));
  const [picker, gradle] = [
    'react-native-date-picker/package.json',
    '@react-native/gradle-plugin/settings.gradle.kts',
  ].map(name => {
    const copy = path.join(folder, 'node_modules', name);
    fs.cpSync(resolve(name), copy);
    return copy;
  });

  execFileSync(process.execPath, ['-e', read('fix-libraries.js')], {
    cwd: folder,
  });

  expect(fs.readFileSync(picker, 'utf8')).not.toContain('modulesProvider');
  expect(fs.readFileSync(gradle, 'utf8')).toContain(
    'foojay-resolver-convention").version("1.0.0")',
  );
});

test('iOS lets plain HTTP through to every local name that the app accepts', () => {
  // This key covers .local, names without a dot, and local addresses.
  expect(security.NSAllowsLocalNetworking).toBe(true);
  for (const domain of LOCAL_DOMAINS.filter(each => each !== 'local')) {
    expect(security.NSExceptionDomains[domain], domain).toEqual({
      NSExceptionAllowsInsecureHTTPLoads: true,
      NSIncludesSubdomains: true,
    });
  }
});

test('iOS exempts no host that the app would refuse', () => {
  expect(security.NSAllowsArbitraryLoads).toBe(false);
  for (const exempt of Object.keys(security.NSExceptionDomains)) {
    const [name, prefixLength] = exempt.split('/');
    const address = name.includes(':') ? `[${name}]` : name;
    const url = `http://${prefixLength ? address : `erp.${name}`}`;
    expect(serverAddressOf(url)).toBe(url);
  }
});
