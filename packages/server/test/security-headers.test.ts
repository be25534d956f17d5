import {expect, test} from 'vitest';
import {serverForFile} from './support';

const server = serverForFile();

const headersOf = async (path: string) =>
  Object.fromEntries((await fetch(server.url + path)).headers);

test.each(['/api/health', '/api/orders', '/api/nothing'])(
  'the answer of %s can be neither run nor framed',
  async path => {
    expect(await headersOf(path)).toMatchObject({
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'cross-origin-resource-policy': 'same-origin',
      'strict-transport-security': 'max-age=31536000',
    });
  },
);

test.each(['/orders', '/api/docs'])(
  'the page %s runs only our own scripts',
  async path => {
    expect(await headersOf(path)).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self'"),
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
    });
  },
);
