import type {
  AccountEdit,
  JoinedWorkspace,
  LoginInput,
  Mailing,
  Membership,
  NewWorkspace,
  PasswordChange,
  RegisterInput,
  ResetPasswordInput,
  SignedIn,
  User,
  Workspace,
} from '@erp/domain';
import {noop, pick, sum} from 'es-toolkit';
import {Remote} from '../api/remote';
import {inLanguage} from '../failure';
import {Observable} from '../observable';
import type {Platform} from '../platform';
import {WorkspaceStore} from '../workspace-store';
import {callAuth, Credentials, revoke, revokeOwed} from './credentials';
import {databaseName, eraseUnlessUnsent, unsentIn} from './device-files';
import {findLeftBehind, type LeftBehind} from './left-behind';
import {serverAddressOf} from './server-address';
import {SIGNED_OUT, type Memory, type SessionState} from './state';

const MEMORY_KEY = 'session';

/** Who uses this device, on which server, and in which workspace. */
export class Session {
  readonly state: Observable<SessionState>;
  private credentials: Credentials | null = null;
  private stops: Array<() => void> = [];

  constructor(private readonly platform: Platform) {
    const server = platform.fixedServer ?? '';
    this.state = new Observable<SessionState>({...SIGNED_OUT, server});
  }

  /** Picks up where the device left off, without waiting for the network. */
  async start(): Promise<void> {
    const {platform} = this;
    this.stops = [
      // The message carries the memory, since another tab's storage may still show the old one.
      platform.tabs.listen(MEMORY_KEY, message => {
        const memory = message as Memory;
        if (memory.user?.id !== this.state.get().user?.id) {
          const {store, held} = this.state.get();
          void this.leave({...SIGNED_OUT, held: store ?? held}).then(() =>
            this.recall(memory),
          );
        }
      }),
      platform.network.watch(isConnected => {
        if (isConnected) {
          void revokeOwed(platform);
        }
      }),
    ];
    const stored = await platform.keystore.get(MEMORY_KEY);
    if (stored) {
      await this.recall(JSON.parse(stored) as Memory);
    }
  }

  async stop(): Promise<void> {
    this.stops.forEach(stop => stop());
    const {store, held} = this.state.get();
    await (store ?? held)?.close();
  }

  /** Calls that need no workspace. */
  get remote(): Remote {
    if (!this.credentials) {
      throw new Error('Nobody is signed in.');
    }
    return new Remote(this.credentials);
  }

  /** A bad address is refused in the field `server`. */
  readonly setServer = (typed: string): Promise<void> =>
    inLanguage(this.platform.language(), async () => {
      const server = this.platform.fixedServer ?? serverAddressOf(typed);
      if (server !== this.state.get().server && !this.credentials) {
        await this.leave({server, expired: null});
        await this.remember();
      }
    });

  readonly register = (input: RegisterInput): Promise<void> =>
    this.signIn('register', input);

  readonly login = (input: LoginInput): Promise<void> =>
    this.signIn('login', input);

  readonly requestReset = (email: string): Promise<Mailing> =>
    callAuth(this.platform, this.state.get().server, 'reset', {email});

  readonly resetPassword = (input: ResetPasswordInput): Promise<void> =>
    this.signIn('reset', input);

  readonly editAccount = async (body: AccountEdit): Promise<void> => {
    const user = await this.remote.call<User>('PATCH', '/account', {body});
    if (user.id === this.state.get().user?.id) {
      this.state.update({user});
      await this.remember();
      await this.state.get().store?.syncer.sync().catch(noop);
    }
  };

  readonly changePassword = async (body: PasswordChange): Promise<void> => {
    await this.remote.call('POST', '/account/password', {body});
  };

  /** How many of the user's changes, in all workspaces, the server lacks. */
  readonly countUnsent = async (): Promise<number> => {
    const {store} = this.state.get();
    const counts = [];
    for (const name of this.databaseNames()) {
      counts.push(
        await (name === store?.name
          ? store.countUnsent()
          : unsentIn(this.platform, name)),
      );
    }
    return sum(counts);
  };

  /** Erases the user's records here. Unsent changes wait for their next sign-in. */
  readonly logout = async (): Promise<void> => {
    const {server, leftBehind} = this.state.get();
    const names = [
      ...this.databaseNames(),
      ...leftBehind.map(({file}) => file),
    ];
    const refreshToken = await this.credentials?.end();
    // All at once: the page may be closed as soon as it looks signed out.
    await Promise.all([
      this.leave(SIGNED_OUT).then(() =>
        eraseUnlessUnsent(this.platform, names),
      ),
      this.remember(),
      revoke(this.platform, server, refreshToken),
    ]);
  };

  readonly loadWorkspaces = async (): Promise<void> => {
    const {remote} = this;
    const items = await workspacesOf(remote);
    if (remote.credentials !== this.credentials) {
      return;
    }
    const {store, workspaces: before} = this.state.get();
    const open = store?.access.get().workspace;
    if (open && !items.some(({id}) => id === open.id)) {
      await this.leave({stage: 'user', removedFrom: open.name});
    }
    this.state.update({workspaces: items});
    await this.remember();
    await this.noteLeftBehind(before);
  };

  readonly discardLeftBehind = async ({file}: LeftBehind): Promise<void> => {
    await this.platform.databases.remove(file);
    await this.noteLeftBehind();
  };

  readonly createWorkspace = async (input: NewWorkspace): Promise<void> => {
    const {id} = await this.remote.call<Workspace>('POST', '/workspaces', {
      body: input,
    });
    await this.loadWorkspaces();
    await this.chooseWorkspace(id);
  };

  readonly joinWorkspace = async (inviteCode: string): Promise<void> => {
    const {workspaceId} = await this.remote.call<Membership>(
      'POST',
      '/memberships/accept',
      {body: {inviteCode}},
    );
    await this.loadWorkspaces();
    await this.chooseWorkspace(workspaceId);
  };

  /** Null goes back to the picker. */
  readonly chooseWorkspace = async (id: string | null): Promise<void> => {
    const {server, user, workspaces, store: open, held} = this.state.get();
    const workspace = workspaces.find(each => each.id === id);
    if (!user || !workspace) {
      await this.leave({stage: user ? 'user' : 'guest'});
    } else if (held?.name === databaseName(server, user.id, workspace.id)) {
      held.remote.credentials = this.remote.credentials;
      this.state.update({stage: 'member', store: held, held: null});
      await held.syncer.start();
    } else if (open?.access.get().workspace.id !== id) {
      const store = await WorkspaceStore.open({
        platform: this.platform,
        name: databaseName(server, user.id, workspace.id),
        remote: new Remote(this.remote.credentials, workspace.id),
        user,
        workspace,
        onForbidden: () => void this.loadWorkspaces().catch(noop),
      });
      this.state.update({
        stage: 'member',
        store,
        held: null,
        removedFrom: null,
      });
      await (open ?? held)?.close();
    }
    await this.remember();
  };

  private async signIn(route: string, input: object): Promise<void> {
    const {server, expired} = this.state.get();
    if (!this.platform.keystore.keepsSecrets) {
      await revokeOwed(this.platform);
    }
    const answer: SignedIn = await callAuth(
      this.platform,
      server,
      route,
      input,
    );
    const {user} = answer;
    const credentials = this.credentialsFor(server, user);
    await credentials.keep(answer);
    const workspaces = await workspacesOf(new Remote(credentials));
    const {held} = this.state.get();
    const mayResume = workspaces.some(
      ({id}) => id === held?.remote.workspaceId,
    );
    await this.leave({
      ...SIGNED_OUT,
      user,
      workspaces,
      held: mayResume ? held : null,
    });
    this.credentials = credentials;
    await this.noteLeftBehind();
    if (this.state.get().leftBehind.length > 0 && !mayResume) {
      return this.chooseWorkspace(null);
    }
    const wasIn = expired?.user.id === user.id ? expired.workspaceId : null;
    const only = workspaces.length === 1 ? workspaces[0] : undefined;
    // One that does not open is left to the picker, which says why.
    await this.chooseWorkspace(only?.id ?? wasIn).catch(() =>
      this.chooseWorkspace(null),
    );
  }

  private noteLeftBehind(earlier?: Workspace[]): Promise<void> {
    return this.platform.tabs.lock('left behind', async () => {
      const {server, user, workspaces} = this.state.get();
      if (user) {
        const owner = {server, userId: user.id};
        const leftBehind = await findLeftBehind(
          this.platform,
          owner,
          workspaces,
          earlier,
        );
        if (this.state.get().user?.id === user.id) {
          this.state.update({leftBehind});
        }
      }
    });
  }

  private credentialsFor(server: string, user: User): Credentials {
    const credentials = new Credentials(this.platform, server, user.id, () => {
      if (credentials === this.credentials) {
        void this.expire(user);
      }
    });
    return credentials;
  }

  private async expire(user: User): Promise<void> {
    const expired = {user, workspaceId: this.openWorkspaceId()};
    await this.credentials?.end();
    await this.leave({...SIGNED_OUT, expired, held: this.state.get().store});
    await this.remember();
  }

  private async leave(next: Partial<SessionState>): Promise<void> {
    const {store, held} = this.state.get();
    if (next.user === null) {
      this.credentials = null;
    }
    this.state.update({held: null, ...next, store: null});
    if (next.held) {
      next.held.syncer.stop();
    } else {
      await (store ?? held)?.close();
    }
  }

  private async recall({workspaceId, ...memory}: Memory): Promise<void> {
    this.state.update(memory);
    if (memory.user) {
      this.credentials = this.credentialsFor(memory.server, memory.user);
      await this.credentials.load();
      await this.chooseWorkspace(workspaceId);
      if (!workspaceId) {
        await this.noteLeftBehind();
      }
    } else if (!memory.expired) {
      await this.leave({});
    }
  }

  private async remember(): Promise<void> {
    const memory: Memory = {
      ...pick(this.state.get(), ['server', 'user', 'workspaces', 'expired']),
      workspaceId: this.openWorkspaceId(),
    };
    await this.platform.keystore.set(MEMORY_KEY, JSON.stringify(memory));
    this.platform.tabs.announce(MEMORY_KEY, memory);
  }

  private openWorkspaceId(): string | null {
    return this.state.get().store?.access.get().workspace.id ?? null;
  }

  private databaseNames(): string[] {
    const {server, user, workspaces} = this.state.get();
    return user
      ? workspaces.map(({id}) => databaseName(server, user.id, id))
      : [];
  }
}

async function workspacesOf(remote: Remote): Promise<JoinedWorkspace[]> {
  type Answer = {items: JoinedWorkspace[]};
  return (await remote.call<Answer>('GET', '/workspaces')).items;
}
