import {
  AWAITS_REVIEW,
  MINUTE_MS,
  Refusal,
  type Actor,
  type Role,
  type User,
} from '@erp/domain';
import {selectRows} from '@erp/store';
import type {FastifyRequest} from 'fastify';
import type {Db, Tables} from './database/tables';
import {openReviewOf} from './review-hold';
import {digest} from './secrets';

export const TOKEN_LIFETIME_MS = {
  access: 15 * MINUTE_MS,
  refresh: 60 * 24 * 60 * MINUTE_MS,
  reset: 60 * MINUTE_MS,
};

export const API_KEY_PREFIX = 'erp_key_';

/** A user or an API key, acting in a workspace. */
export interface Member {
  workspaceId: string;
  actor: Actor & {userId: string};
  isApiKey: boolean;
}

type UserRow = Pick<
  Tables['users'],
  'id' | 'email' | 'display_name' | 'locale'
>;

export function toUser({id, email, display_name, locale}: UserRow): User {
  return {id, email, displayName: display_name, locale};
}

export function bearerOf({headers}: FastifyRequest): string {
  return headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

export function unauthenticated(): Refusal {
  return new Refusal('UNAUTHENTICATED', {
    en: 'Please sign in again',
    tr: 'Lütfen yeniden giriş yapın',
  });
}

export function notMember(): Refusal {
  return new Refusal('FORBIDDEN', {
    en: 'You are not a member of this workspace',
    tr: 'Bu çalışma alanının üyesi değilsiniz',
  });
}

/** Asks the database each time, so a sign-out or a new role counts at once. */
export class Callers {
  constructor(
    private readonly reader: Db,
    private readonly clock: () => Date,
  ) {}

  async user(token: string): Promise<User> {
    return toUser(await this.signedIn(token, ''));
  }

  async member(
    token: string,
    workspaceId: string | undefined,
  ): Promise<Member> {
    if (token.startsWith(API_KEY_PREFIX)) {
      return this.apiKey(token, workspaceId);
    }
    const user = await this.signedIn(token, workspaceId ?? '');
    if (!workspaceId) {
      throw new Refusal('UNREADABLE', {
        en: 'The X-Workspace-Id header is missing',
        tr: 'X-Workspace-Id başlığı eksik',
      });
    }
    if (!user.role) {
      throw notMember();
    }
    const actor = {userId: user.id, name: user.display_name, role: user.role};
    return {workspaceId, actor, isApiKey: false};
  }

  private async signedIn(
    token: string,
    workspaceId: string,
  ): Promise<UserRow & {role: Role | null}> {
    const [user] = await selectRows<UserRow & {role: Role | null}>(
      this.reader,
      `select users.id, email, display_name, locale, memberships.role
        from tokens
        join users on users.id = tokens.user_id
        left join memberships on memberships.user_id = users.id
          and workspace_id = ? and status = 'active'
        where hash = ? and kind = 'access' and expires_at > ?`,
      [workspaceId, digest(token), this.clock().getTime()],
    );
    if (!user) {
      throw unauthenticated();
    }
    return user;
  }

  private async apiKey(
    token: string,
    workspaceId: string | undefined,
  ): Promise<Member> {
    const key = await this.reader
      .selectFrom('api_keys')
      .select(['id', 'workspace_id', 'name', 'role'])
      .where('hash', '=', digest(token))
      .executeTakeFirstOrThrow(unauthenticated);
    if (workspaceId && workspaceId !== key.workspace_id) {
      throw notMember();
    }
    if (await openReviewOf(this.reader, key.workspace_id)) {
      throw new Refusal('FORBIDDEN', AWAITS_REVIEW);
    }
    const actor = {userId: key.id, name: key.name, role: key.role};
    return {workspaceId: key.workspace_id, actor, isApiKey: true};
  }
}
