import type {Language} from '@erp/domain';
import {memoize} from 'es-toolkit';
import type {Api} from './api/api';
import {oneAtATime} from './turns';

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

/** One SQLite file. No caller holds a transaction open, so tabs can take turns at it. */
export interface DeviceDatabase {
  /** False where it lives in memory only, so that nothing may be queued in it. */
  isDurable: boolean;
  query(statement: Statement): Promise<unknown[]>;
  /**
   * Applies all of the statements or none, and resolves once they are on disk.
   * With `canWait` they get there within seconds, and before any later batch.
   */
  batch(statements: Statement[], canWait?: boolean): Promise<void>;
  close(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<DeviceDatabase>;
  remove(name: string): Promise<void>;
}

/** The running copies of the app that share its storage: a browser's tabs. */
export interface Tabs {
  /** Runs the work while no tab runs other work under that name. */
  lock<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /**
   * The same for work that waits for the network. If this tab is suspended meanwhile, another
   * takes over: `isLeading` turns false for that run, and the work is run again in its turn.
   */
  lead<Result>(
    name: string,
    work: (isLeading: () => boolean) => Promise<Result>,
  ): Promise<Result>;
  /** Reaches the listeners of every other tab. */
  announce(topic: string, message: unknown): void;
  listen(topic: string, listener: (message: unknown) => void): () => void;
}

export function singleTab(): Tabs {
  const turnsOf = memoize((_name: string) => oneAtATime());
  return {
    lock: (name, work) => turnsOf(name)(work),
    lead: (name, work) => turnsOf(name)(() => work(() => true)),
    announce: () => {},
    listen: () => () => {},
  };
}

export interface Keystore {
  /** False in a browser, where any script could read it; the refresh token is a cookie there. */
  keepsSecrets: boolean;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Whether the device has any network. Only a request shows whether our server is within reach. */
export interface Network {
  /** Calls the listener with the present state and on every change. Returns a function that stops it. */
  watch(listener: (isConnected: boolean) => void): () => void;
}

/** All that the client needs of a phone, a browser or a test. */
export interface Platform {
  api: Api;
  databases: Databases;
  keystore: Keystore;
  tabs: Tabs;
  network: Network;
  language(): Language;
  /** Removes the copies that showing, saving and sharing a file leave on a phone. */
  removeCachedFiles?(): Promise<void>;
  /** A browser's own origin. A phone is told its server at sign-in. */
  fixedServer?: string;
  /** Syncs only when told to, for tests that decide when things happen. */
  manualSync?: boolean;
}
