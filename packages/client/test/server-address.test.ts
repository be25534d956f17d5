import {expect, test} from 'vitest';
import {serverAddressOf} from '../src/session/server-address';

test.each([
  ['erp.example.com', 'https://erp.example.com'],
  [' HTTPS://Erp.Example.com/api/ ', 'https://erp.example.com'],
  ['example.com:8443/erp/', 'https://example.com:8443/erp'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['http://172.16.0.5', 'http://172.16.0.5'],
  ['http://[fd00::1]:3000', 'http://[fd00::1]:3000'],
  ['depo.local', 'http://depo.local'],
  ['localhost:3000', 'http://localhost:3000'],
])('reads %j as %s', (typed, address) => {
  expect(serverAddressOf(typed)).toBe(address);
});

test.each([
  'http://erp.example.com',
  'http://172.32.0.5',
  'http://192.168.1.20.example.com',
  'http://local.example.com',
  'http://[2001:db8::1]',
  'http://3405803777',
])('refuses plain HTTP to %s', typed => {
  expect(() => serverAddressOf(typed)).toThrow('Must start with https://');
});

test.each([
  '',
  'two words',
  'ftp://example.com',
  'https://',
  'name@example.com',
  'http://example.com\\.local',
])('refuses %j, which is no address', typed => {
  expect(() => serverAddressOf(typed)).toThrow('Must be an address');
});
