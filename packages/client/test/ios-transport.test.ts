import fs from 'node:fs';
import plist from 'plist';
import {expect, test} from 'vitest';
import {inRoot} from '../../../scripts/lib/project.js';
import {LOCAL_DOMAINS, serverAddressOf} from '../src/session/server-address';

const {NSAppTransportSecurity: security} = plist.parse(
  fs.readFileSync(inRoot('packages/app/ios/ErpOrders/Info.plist'), 'utf8'),
);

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
