import {TOKEN_STORAGE_HEADER, type SignedIn} from '@erp/domain';
import {parseCookie, stringifySetCookie} from 'cookie';
import {TOKEN_LIFETIME_MS, type Call} from '../../platform';

const NAME = 'erp_refresh';
const PATH = '/api/auth';

// Another site cannot make a browser send this header, which rules out forged requests.
const usesCookie = ({request}: Call<unknown>): boolean =>
  request.headers[TOKEN_STORAGE_HEADER] === 'cookie';

export function refreshTokenOf(call: Call<{refreshToken?: string}>): string {
  const {cookie = ''} = call.request.headers;
  const stored = usesCookie(call) ? parseCookie(cookie)[NAME] : undefined;
  return call.input.refreshToken ?? stored ?? '';
}

/** Gives a browser its refresh token where scripts cannot read it. */
export function handOver(
  call: Call<unknown>,
  signedIn: Required<SignedIn>,
): SignedIn {
  if (!usesCookie(call)) {
    return signedIn;
  }
  const {refreshToken, ...rest} = signedIn;
  const cookie = stringifySetCookie({
    name: NAME,
    value: refreshToken,
    path: PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure:
      call.request.protocol === 'https' ||
      call.request.headers.origin?.startsWith('https:'),
    maxAge: TOKEN_LIFETIME_MS.refresh / 1000,
  });
  call.reply.header('set-cookie', cookie);
  return rest;
}

export function forgetRefreshToken({reply}: Call<unknown>): void {
  reply.header(
    'set-cookie',
    stringifySetCookie({name: NAME, value: '', path: PATH, maxAge: 0}),
  );
}
