import {afterEach, expect, vi} from 'vitest';
import {serverForFile} from '.';

/** A server whose clock is set right after each test, with the calls that account tests repeat. */
export function accountServer() {
  const server = serverForFile();
  afterEach(() => server.setTime(Date.now()));

  const auth = (route, body, headers = {}) =>
    server.stranger().attempt('POST', `/auth/${route}`, body, headers);
  const statusFor = async ({accessToken}) =>
    (
      await server.stranger().fetch('GET', '/workspaces', undefined, {
        authorization: `Bearer ${accessToken}`,
      })
    ).status;
  const mailTo = email =>
    vi.waitFor(() => {
      expect(server.mailsTo(email).at(-1)).toContain('http');
      return server.mailsTo(email).at(-1)!;
    }, 20_000);

  return {server, auth, statusFor, mailTo};
}
