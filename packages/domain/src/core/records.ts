import type {Instant} from './dates';
import type {Kind} from './kind';

/** The areas' kinds of record, by collection. `../kinds.ts` fills it in. */
export interface DeclaredKinds {}

export type Collection = keyof DeclaredKinds;
type RecordTypes = {
  [Name in Collection]: NonNullable<DeclaredKinds[Name]['record']>;
};
export type RecordOf<Name extends Collection> = RecordTypes[Name];
export type AnyRecord = RecordOf<Collection>;
export type Kinds = {[Name in Collection]: Kind<RecordOf<Name>>};

/** A part of a kind's declaration; empty if it has none. */
export type PartOf<Name extends Collection, Part extends string> =
  DeclaredKinds[Name] extends Record<Part, infer Given> ? Given : object;

/** The keys, besides its id, by which a rule may find a record. */
export type Lookup<Name extends Collection> = keyof (PartOf<Name, 'keys'> &
  PartOf<Name, 'texts'> &
  PartOf<Name, 'links'>) &
  string;

/** One workspace's records. Ids and keys that match nothing are left out. */
export interface RecordReader {
  readonly kinds: Kinds;
  get<Name extends Collection>(
    collection: Name,
    ids: readonly string[],
  ): Promise<Array<RecordOf<Name>>>;
  find<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
  ): Promise<Array<RecordOf<Name>>>;
  /** The first records whose key starts so, by key and then id. Only digits and `a` to `y` may follow the prefix. */
  startingWith<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    prefix: string,
    limit?: number,
  ): Promise<Array<RecordOf<Name>>>;
  /** Which of the keys any record has, without reading those records. */
  keysInUse<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
    exceptIds?: readonly string[],
  ): Promise<Set<string>>;
}

/** A record as it now stands; null once it is deleted. */
export type RecordState<Name extends Collection = Collection> = {
  [Each in Name]: {collection: Each; id: string; record: RecordOf<Each> | null};
}[Name];

/** `before` is null for a new record. */
export type Change<Name extends Collection = Collection> = {
  [Each in Name]: RecordState<Each> & {before: RecordOf<Each> | null};
}[Name];

/** A page of the feed that devices follow, oldest change first. */
export interface SyncPage {
  changes: RecordState[];
  cursor: string;
  hasMore: boolean;
  /** The cursor was from before a restore, so this page starts afresh. */
  reset: boolean;
  /** Whatever is still to come is past: finished orders and settled invoices. */
  isReady: boolean;
  /** From 0 to 1: how near the cursor is to being ready, and after that to the end. */
  progress: number;
  /** Those of the asked idempotency keys whose writes the server has applied. */
  appliedKeys: string[];
  /** The server's clock, by which a device corrects its own. */
  serverTime: Instant;
}

export function mapById<Each extends {id?: string}>(
  all: readonly Each[],
): Map<Each['id'], Each> {
  return new Map(all.map(each => [each.id, each]));
}
