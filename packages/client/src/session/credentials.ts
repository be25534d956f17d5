import {Refusal, TOKEN_STORAGE_HEADER, type SignedIn} from '@erp/domain';
import {noop} from 'es-toolkit';
import type {ApiReply, Method} from '../api/api';
import {callServer, readJson, type CallOptions} from '../api/call';
import {Failure, isFailure} from '../failure';
import type {Platform} from '../platform';

const TOKENS_KEY = 'tokens';
const UNREVOKED_KEY = 'unrevoked';

type Tokens = Partial<Pick<SignedIn, 'accessToken' | 'refreshToken'>>;

const SIGN_IN_AGAIN = new Refusal('UNAUTHENTICATED', {
  en: 'Your session has ended. Sign in again',
  tr: 'Oturumunuz sona erdi. Yeniden giriş yapın',
});

export async function callAuth<Answer = SignedIn>(
  platform: Platform,
  server: string,
  route: string,
  body: object,
): Promise<Answer> {
  const headers: Record<string, string> = platform.keystore.keepsSecrets
    ? {}
    : {[TOKEN_STORAGE_HEADER]: 'cookie'};
  const path = `/auth/${route}`;
  const options = {body, headers};
  return readJson(
    platform,
    await callServer(platform, server, 'POST', path, options),
  );
}

/** Ends a sign-in on the server. Offline, that is owed until `revokeOwed` gets through. */
export async function revoke(
  platform: Platform,
  server: string,
  refreshToken: string | undefined,
): Promise<void> {
  const owed = JSON.stringify({server, refreshToken});
  await platform.keystore.set(UNREVOKED_KEY, owed);
  await revokeOwed(platform);
}

/** Until this has run, a browser's cookie still opens the last user's account. */
export function revokeOwed(platform: Platform): Promise<void> {
  return platform.tabs.lead('revoke', async isLeading => {
    const owed = await platform.keystore.get(UNREVOKED_KEY);
    if (owed) {
      const {server, refreshToken} = JSON.parse(owed) as Tokens & {
        server: string;
      };
      await callAuth(platform, server, 'logout', {refreshToken})
        .then(
          async () => isLeading() && platform.keystore.remove(UNREVOKED_KEY),
        )
        .catch(noop);
    }
  });
}

/** One user's tokens for one server. */
export class Credentials {
  private tokens: Tokens = {};
  private renewal: Promise<string> | null = null;
  private hasEnded = false;

  constructor(
    readonly platform: Platform,
    readonly server: string,
    private readonly userId: string,
    private readonly onExpired: () => void,
  ) {}

  async load(): Promise<void> {
    const stored = await this.platform.keystore.get(TOKENS_KEY);
    this.tokens = JSON.parse(stored ?? '{}') as Tokens;
  }

  async keep({accessToken, refreshToken}: SignedIn): Promise<void> {
    this.tokens = {accessToken, refreshToken};
    if (this.platform.keystore.keepsSecrets) {
      await this.platform.keystore.set(TOKENS_KEY, JSON.stringify(this.tokens));
    } else {
      // The cookie that was to be revoked has just been replaced.
      await this.platform.keystore.remove(UNREVOKED_KEY);
    }
  }

  /** Makes every later call fail. Returns the refresh token, for revoking. */
  async end(): Promise<string | undefined> {
    const {refreshToken} = this.tokens;
    this.hasEnded = true;
    this.tokens = {};
    await this.platform.keystore.remove(TOKENS_KEY);
    return refreshToken;
  }

  async accessToken(): Promise<string> {
    return this.tokens.accessToken ?? this.renew();
  }

  /** Drops an access token that the server refused, unless a newer one is here. */
  distrust(accessToken: string): void {
    if (this.tokens.accessToken === accessToken) {
      this.tokens.accessToken = undefined;
    }
  }

  /** On a 401 it refreshes once and tries again. */
  async call(
    method: Method,
    path: string,
    options: CallOptions,
  ): Promise<ApiReply> {
    const callWith = (token: string): Promise<ApiReply> =>
      callServer(this.platform, this.server, method, path, {
        ...options,
        headers: {...options.headers, authorization: `Bearer ${token}`},
      });
    const token = await this.accessToken();
    return callWith(token).catch(async (error: unknown) => {
      if (!isFailure(error, 'UNAUTHENTICATED')) {
        throw error;
      }
      this.distrust(token);
      return callWith(await this.accessToken());
    });
  }

  private renew(): Promise<string> {
    // Tabs share the cookie, and each refresh replaces it.
    this.renewal ??= this.platform.tabs
      .lead('refresh', () => this.refresh())
      .finally(() => (this.renewal = null));
    return this.renewal;
  }

  private async refresh(): Promise<string> {
    const {refreshToken} = this.tokens;
    const answer = this.hasEnded
      ? null
      : await callAuth(this.platform, this.server, 'refresh', {
          refreshToken,
        }).catch((error: unknown) => {
          if (isFailure(error) && !error.isPassing) {
            return null;
          }
          throw error;
        });
    // The cookie may by now be someone else's, who must not send this user's queue.
    if (!this.hasEnded && answer?.user.id === this.userId) {
      await this.keep(answer);
      return answer.accessToken;
    }
    if (!this.hasEnded) {
      this.onExpired();
    }
    throw new Failure(SIGN_IN_AGAIN.toBody(this.platform.language()));
  }
}
