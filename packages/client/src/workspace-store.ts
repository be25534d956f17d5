import {
  admit,
  commandNamed,
  DEVICE_COLLECTIONS,
  type CommandName,
  type InputOf,
  type JoinedWorkspace,
  type ResultOf,
  type Role,
  type Subject,
  type User,
  type Workspace,
} from '@erp/domain';
import {noop} from 'es-toolkit';
import {v7 as newId} from 'uuid';
import type {CallOptions} from './api/call';
import type {Remote} from './api/remote';
import {keepAnswer, keptAnswer, type ServerAnswer} from './database/answers';
import {LocalDatabase} from './database/local-database';
import type {LocalQuery} from './database/query';
import {deviceFailure, inLanguage, isFailure} from './failure';
import {Images} from './images/images';
import {Observable} from './observable';
import type {Platform} from './platform';
import {targetOf} from './queue/describe';
import {enqueue} from './queue/enqueue';
import {Outbox} from './queue/outbox';
import type {Payload} from './queue/pending-change';
import {readQueue, countUnsent} from './queue/queue-table';
import type {ReplayOptions} from './queue/replay';
import {sendCommand} from './sync/link';
import {readPosition} from './sync/pull';
import {Syncer} from './sync/syncer';

/** A command's input before it is cleaned: a figure may be text or a number. */
export type Loose<Input> = Input extends string | number
  ? string extends Input
    ? string | number
    : number extends Input
      ? string | number
      : Input
  : {[Field in keyof Input]: Loose<Input[Field]>};

interface StoreSettings {
  platform: Platform;
  name: string;
  remote: Remote;
  user: User;
  workspace: JoinedWorkspace;
  onForbidden(): void;
}

/** One user's view of one workspace: what screens read, and where their commands go. */
export class WorkspaceStore {
  readonly name: string;
  readonly remote: Remote;
  readonly access: Observable<{workspace: Workspace; user: User; role: Role}>;
  readonly syncer: Syncer;
  readonly outbox: Outbox;
  readonly images: Images;
  private readonly platform: Platform;
  /** The keys of direct commands that got no answer, for when the user tries again. */
  private readonly unanswered = new Map<string, string>();
  private isClosed = false;

  private constructor(
    readonly local: LocalDatabase,
    {platform, name, remote, user, onForbidden, ...joined}: StoreSettings,
  ) {
    const {role, ...workspace} = joined.workspace;
    const options = (): ReplayOptions => this.replayOptions();
    const link = {local, remote, options, isClosed: () => this.isClosed};
    this.platform = platform;
    this.name = name;
    this.remote = remote;
    this.access = new Observable({workspace, user, role});
    this.syncer = new Syncer(link, platform, onForbidden);
    this.images = new Images(link);
    this.outbox = new Outbox(local, options, this.syncer.request);
  }

  static async open(settings: StoreSettings): Promise<WorkspaceStore> {
    const local = await LocalDatabase.open(settings.platform, settings.name);
    const store = new WorkspaceStore(local, settings);
    local.changed.subscribe(topics => {
      if (topics.includes('workspaces') || topics.includes('memberships')) {
        store.readAccess().catch(noop);
      }
    });
    await store.readAccess();
    await store.syncer.start();
    return store;
  }

  /** For when the app comes back into view: a suspended tab may have missed what the others announced. */
  wake(): void {
    this.local.changed.emit([...DEVICE_COLLECTIONS, 'queue']);
    this.syncer.request();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.syncer.stop();
    await this.local.close();
  }

  /** False where the device has no lasting storage: every change then needs a connection. */
  get worksOffline(): boolean {
    return this.local.isDurable;
  }

  read<Args, Result>(
    query: LocalQuery<Args, Result>,
    args: Args,
  ): Promise<Result> {
    return query.run(this.local, args);
  }

  countUnsent(): Promise<number> {
    return countUnsent(this.local);
  }

  /**
   * Resolves once the change is on disk or on the server; otherwise throws a
   * `Failure`. `seen` is the record that a form was filled from.
   */
  run<Name extends CommandName>(
    name: Name,
    input: Loose<InputOf<Name>>,
    seen?: Subject,
  ): Promise<ResultOf<Name>> {
    const command = commandNamed(name);
    return inLanguage(this.platform.language(), async () => {
      const admitted = admit(command, this.access.get().role, input);
      const payload = admitted as Payload;
      if (!this.worksOffline || command.needsConnection?.(admitted)) {
        return this.runOnServer(name, payload);
      }
      const result = await this.local.exclusively(() =>
        enqueue(this.local, this.replayOptions(), name, payload, seen),
      );
      this.syncer.request();
      return result;
    }) as Promise<ResultOf<Name>>;
  }

  /** For a write that only the server can do: sends the queue first, and pulls its effects after. */
  async online<Result>(
    work: (remote: Remote) => Promise<Result>,
  ): Promise<Result> {
    if ((await this.countUnsent()) > 0) {
      await this.syncer.sync();
    }
    let isReachable = true;
    try {
      return await work(this.remote);
    } catch (error) {
      isReachable = !(isFailure(error) && error.isUnreachable);
      throw error;
    } finally {
      // A refusal, too, often means that the device is behind.
      await (isReachable
        ? this.syncer.sync().catch(noop)
        : this.syncer.request());
    }
  }

  /** Reads from the server. Out of reach, it gives the last answer with `isStale` set. */
  ask<Data>(
    path: string,
    query?: CallOptions['query'],
  ): Promise<ServerAnswer<Data> & {isStale: boolean}> {
    return this.keeping(JSON.stringify([path, query]), () =>
      this.remote.call<Data>('GET', path, {query}),
    );
  }

  /** Keeps the JSON that `read` gets from the server, and falls back on it as `ask` does. */
  async keeping<Data>(
    key: string,
    read: () => Promise<Data>,
  ): Promise<ServerAnswer<Data> & {isStale: boolean}> {
    try {
      const data = await read();
      const answer = {data, fetchedAt: new Date().toISOString()};
      await keepAnswer(this.local, key, answer);
      return {...answer, isStale: false};
    } catch (error) {
      const isUnreachable = isFailure(error) && error.isUnreachable;
      const kept = isUnreachable && (await keptAnswer<Data>(this.local, key));
      if (!kept) {
        throw error;
      }
      return {...kept, isStale: true};
    }
  }

  private async runOnServer(
    name: CommandName,
    payload: Payload,
  ): Promise<unknown> {
    const intent = JSON.stringify([name, payload]);
    const key = this.unanswered.get(intent) ?? newId();
    const result = await this.online(async () => {
      const {entityId} = targetOf(
        name,
        payload,
        this.access.get().workspace.id,
      );
      const states = ['refused' as const, 'waiting' as const];
      if (
        entityId &&
        (await readQueue(this.local, {entityId, states})).length > 0
      ) {
        throw deviceFailure('UNSENT_CHANGE', this.platform.language());
      }
      this.unanswered.set(intent, key);
      const {cursor} = await readPosition(this.local);
      return sendCommand(this, name, payload, key, cursor);
    });
    this.unanswered.delete(intent);
    return result;
  }

  private replayOptions(): ReplayOptions {
    const {workspace, user, role} = this.access.get();
    const actor = {userId: user.id, name: user.displayName, role};
    const {isComplete, progress} = this.syncer.state.get();
    return {
      acting: {workspace, actor},
      language: this.platform.language(),
      isCurrent: isComplete && progress === null,
    };
  }

  private async readAccess(): Promise<void> {
    const {records} = this.local;
    const {id} = this.access.get().workspace;
    const [workspace] = await records.get('workspaces', [id]);
    const team = await records.find('memberships', 'status', ['active']);
    const {user} = this.access.get();
    const own = team.find(member => member.userId === user.id);
    this.access.update({
      ...(workspace && {workspace}),
      // The name may have been changed on another device.
      ...(own && {
        role: own.role,
        user: {...user, displayName: own.displayName ?? user.displayName},
      }),
    });
  }
}
