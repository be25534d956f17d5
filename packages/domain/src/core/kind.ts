type TextOf<Item> = (record: Item) => string | null;

/** Keys of which a record has many. They are kept in a table of their own. */
export interface Link<Item> {
  table: string;
  /** That table's column for the record's id. */
  idColumn: string;
  keysOf(record: Item): Array<string | null>;
}

/**
 * A kind of record. Its table on the server and on devices, its feed, its part
 * in sync and its entry in the API reference all follow from this.
 *
 * A record is stored whole. `keys`, `texts` and `numbers` are copies for queries,
 * in columns of the same names in snake case. A rule can find records by any
 * of `keys`, `texts` and `links`.
 */
export interface Kind<Item> {
  /** Where every member may list and read these records. */
  route?: string;
  /** Whether every member's device holds them all. */
  onDevices: boolean;
  /** Whether the server compresses them, which pays for long ones that every sale adds. */
  isPacked?: boolean;
  /** Whether nothing is left to do about the record. A new device gets those last. */
  isPast?: (record: Item) => boolean;
  /** Texts that each get an index. */
  keys?: Record<string, TextOf<Item>>;
  texts?: Record<string, TextOf<Item>>;
  /** Whole numbers: money in cents and quantities in thousandths, so that databases add them exactly. */
  numbers?: Record<string, (record: Item) => number | null>;
  links?: Record<string, Link<Item>>;
  /** By name, what follows `create index … on <table>`. */
  serverIndexes?: Record<string, string>;
  deviceIndexes?: Record<string, string>;
  /**
   * Steps that bring a stored record to today's type, oldest first. A released step
   * never changes, and each leaves a record that does not need it as it is.
   */
  upgrades?: Array<(stored: Item) => Item>;
}

/** Called twice, as `kindOf<Contact>()({…})`, so that the columns' names are inferred. */
export function kindOf<Item extends {id: string}>(): <Own extends Kind<Item>>(
  kind: Own,
) => Own & {record?: Item} {
  return kind => kind;
}

export function upgraded<Item>(
  {upgrades = []}: Kind<Item>,
  stored: Item,
): Item {
  return upgrades.reduce((record, upgrade) => upgrade(record), stored);
}

export function lookupKeys<Item>(
  {keys, texts, links}: Kind<Item>,
  lookup: string,
  record: Item,
): string[] {
  const found = links?.[lookup]?.keysOf(record) ?? [
    (keys?.[lookup] ?? texts?.[lookup])?.(record) ?? null,
  ];
  return found.filter(key => key !== null);
}
