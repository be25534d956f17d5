import type {SyncPage} from '@erp/domain';
import {noop} from 'es-toolkit';
import type {Topic} from '../database/local-database';
import {isFailure, type Failure, type FailureCode} from '../failure';
import {Observable} from '../observable';
import type {Platform} from '../platform';
import {countByState, countUnsent, oldestIn} from '../queue/queue-table';
import {Backoff} from './backoff';
import {Feed} from './feed';
import {roundOf, type Link, type Round} from './link';
import {LiveStream} from './live';
import {pull, readPosition} from './pull';
import {push, setAside} from './push';

/** Covers a live stream that has died without saying so. */
const POLL_MS = 60_000;
/** So many server errors, about half a minute of them, put a change under Needs attention. */
const MOST_TRIES = 8;

const OUTDATED: Partial<Record<FailureCode, SyncState['outdated']>> = {
  APP_OUTDATED: 'app',
  SERVER_OUTDATED: 'server',
};

export interface SyncState {
  /** False without a network, and when the server is out of reach. */
  isOnline: boolean;
  /** Changes on their way, or waiting for a connection. */
  pending: number;
  /** Changes that the server refused. */
  needsAttention: number;
  /** All is here but perhaps past orders and invoices, so stock and balances are right. */
  isReady: boolean;
  /** The first sync has finished, so that an empty list really is empty. */
  isComplete: boolean;
  /** From 0 to 1 while a sync takes several pages. */
  progress: number | null;
  /** Why the last sync failed, if not for the connection. */
  error: string | null;
  /** Which of the two must be updated before they can sync. */
  outdated: 'app' | 'server' | null;
}

/** Keeps the device and the server in step: one round at a time, push and then pull. */
export class Syncer {
  readonly state = new Observable<SyncState>({
    isOnline: true,
    pending: 0,
    needsAttention: 0,
    isReady: false,
    isComplete: false,
    progress: null,
    error: null,
    outdated: null,
  });
  private readonly backoff = new Backoff();
  private stops: Array<() => void> = [];
  private running: Promise<unknown> = Promise.resolve();
  private nextRound: Promise<void> | null = null;
  private readonly feed: Feed;
  /** False from the start and after an outage, until the server has shown that it is there, in our version. */
  private isInTouch = false;
  /** The change that the server answers with an error. */
  private failing: {id: string; tries: number} | null = null;
  private isCounting = false;
  private isCountStale = false;

  constructor(
    private readonly link: Link,
    private readonly platform: Platform,
    private readonly onForbidden: () => void,
  ) {
    this.feed = new Feed(link);
  }

  async start(): Promise<void> {
    const recount = (): void => void this.recountSoon().catch(noop);
    this.stops.push(this.link.local.changed.subscribe(recount));
    await this.recount();
    if (this.platform.manualSync) {
      return;
    }
    const live = new LiveStream(this.link.remote, this.request);
    const poll = setInterval(this.request, POLL_MS);
    this.stops.push(
      () => live.stop(),
      () => clearInterval(poll),
      // This tab waits for its turn, in case the one with the change is closed before sending it.
      this.platform.tabs.listen(this.link.local.name, topics => {
        if ((topics as Topic[]).includes('queue')) {
          this.request();
        }
      }),
      this.platform.network.watch(isConnected => {
        // Only a request tells for sure: a server on this very machine needs no network.
        if (!isConnected) {
          this.isInTouch = false;
          this.state.update({isOnline: false});
        }
        live.stop();
        live.start();
        this.request();
      }),
    );
  }

  stop(): void {
    this.stops.splice(0).forEach(stop => stop());
    this.backoff.reset();
  }

  /** Syncs in the background, as soon as it can. */
  readonly request = (): void => {
    if (!this.platform.manualSync) {
      this.sync().catch(noop);
    }
  };

  /** Resolves after a round that began after this call. In a long sync that is one page. */
  sync(): Promise<void> {
    if (!this.nextRound) {
      this.nextRound = this.running.then(() => {
        this.nextRound = null;
        return this.attempt();
      });
      this.running = this.nextRound.catch(noop);
    }
    return this.nextRound;
  }

  /** Syncs until the device has everything. */
  async catchUp(): Promise<void> {
    do {
      await this.sync();
    } while (this.state.get().progress !== null && !this.link.isClosed());
  }

  private async attempt(): Promise<void> {
    if (this.link.isClosed()) {
      return;
    }
    try {
      const name = `sync ${this.link.local.name}`;
      await this.platform.tabs.lead(name, isLeading =>
        this.run(roundOf(this.link, isLeading)),
      );
      this.backoff.reset();
    } catch (error) {
      if (!this.link.isClosed()) {
        this.noteFailure(error);
      }
      throw error;
    }
  }

  private async run(round: Round): Promise<void> {
    if (!this.isInTouch && (await countUnsent(this.link.local)) > 0) {
      // Until the server answers, the queue stays untouched and so can still be joined.
      await pull(round, this.feed);
    }
    this.isInTouch = true;
    const stuck = await push(round, this.feed).catch((error: unknown) => {
      // A change that the server chokes on must not keep colleagues' changes out.
      if (!isFailure(error, 'SERVER_ERROR', 'TOO_MANY_REQUESTS', 'RESTORED')) {
        throw error;
      }
      return error;
    });
    const page = await pull(round, this.feed);
    if (stuck && (await this.clearsTheWay(round, stuck, page))) {
      return this.run(round);
    }
    const progress = page.hasMore ? page.progress : null;
    await this.recount();
    this.state.update({isOnline: true, progress, outdated: null});
    // A pull can settle a refused change, and so free those that waited for it.
    const hasFreed = !stuck && this.state.get().pending > 0;
    if (page.hasMore || page.reset || hasFreed) {
      this.request();
    }
    if (stuck) {
      throw stuck;
    }
    this.state.update({error: null});
  }

  /** Whether pushing can go on, now that `page` has been pulled after the failure. */
  private async clearsTheWay(
    round: Round,
    failure: Failure,
    page: SyncPage,
  ): Promise<boolean> {
    if (failure.code === 'RESTORED') {
      return page.reset;
    }
    // The pull has dropped it if the server applied it, but only the feed's end says that it did not.
    const [change] = await oldestIn(this.link.local, 'sending', 1);
    if (failure.code !== 'SERVER_ERROR' || page.hasMore || !change) {
      return false;
    }
    const tries = this.failing?.id === change.id ? this.failing.tries + 1 : 1;
    this.failing = tries < MOST_TRIES ? {id: change.id, tries} : null;
    if (this.failing) {
      return false;
    }
    await setAside(round, change, failure);
    return true;
  }

  private noteFailure(error: unknown): void {
    const isUnreachable = isFailure(error) && error.isUnreachable;
    const outdated = (isFailure(error) && OUTDATED[error.code]) || null;
    this.isInTouch &&= !isUnreachable && !outdated;
    this.state.update({
      outdated,
      isOnline: !isUnreachable,
      error: isUnreachable ? null : (error as Error).message,
    });
    if (isFailure(error, 'TIMEOUT')) {
      this.feed.shortenPages();
    }
    if (isFailure(error, 'FORBIDDEN')) {
      this.onForbidden();
    }
    if (!this.platform.manualSync) {
      this.backoff.schedule(this.request);
    }
  }

  /** A burst of writes is counted once or twice, not once each. */
  private async recountSoon(): Promise<void> {
    this.isCountStale = true;
    if (this.isCounting) {
      return;
    }
    this.isCounting = true;
    try {
      while (this.isCountStale) {
        this.isCountStale = false;
        await this.recount();
      }
    } finally {
      this.isCounting = false;
    }
  }

  private async recount(): Promise<void> {
    const {isReady, isComplete} = await readPosition(this.link.local);
    const counts = await countByState(this.link.local);
    this.state.update({
      isReady,
      isComplete,
      pending: counts.queued + counts.sending,
      needsAttention: counts.refused,
    });
  }
}
