import type Big from 'big.js';
import {isEqual, sortBy} from 'es-toolkit';
import {
  countStock,
  goodsMovedBetween,
  loadItems,
  mayHaveMovedSince,
  stockAsOf,
  unitCostOf,
  type Item,
  type Variant,
} from '../catalog';
import {
  exact,
  load,
  sumOf,
  toAmount,
  toQuantity,
  ZERO,
  type Decimal,
  type Instant,
  type RecordReader,
  type RuleContext,
} from '../core';

export interface CountEntry {
  /** What is `found` adds up. A `recount` replaces all before it, and `cleared` drops that. */
  type: 'found' | 'recount' | 'cleared';
  qty: Decimal;
  at: Instant;
  userId: string | null;
  userName: string;
}

/** One variant in a count. */
export interface CountLine {
  id: string;
  workspaceId: string;
  countId: string;
  variantId: string;
  /** Oldest first, from the latest recount on. */
  entries: CountEntry[];
  /** Null once it is cleared: it is then not counted. */
  countedQty: Decimal | null;
  /** When it was counted. */
  at: Instant;
  /** What the books had at that moment. */
  expectedQty: Decimal;
  /** By how much posting changes stock, and that at cost, where one is known. */
  difference: Decimal;
  value: Decimal | null;
  /** Goods came or went between its first entry and its last, so it is worth a recount. */
  movedMeanwhile: boolean;
  /** A later count of the variant stands already, so this one changes nothing. */
  superseded: boolean;
}

type Tally = Pick<CountLine, 'entries' | 'countedQty' | 'at'>;

/** The same on every device, so that colleagues' entries meet in one line. */
export function countLineId(countId: string, variantId: string): string {
  return `${countId}:${variantId}`;
}

const minuteOf = ({at}: CountEntry): string => at.slice(0, 16);

/** The entries with one more, in whatever order devices report them. */
export function tallyWith(
  earlier: readonly CountEntry[],
  entry: CountEntry,
): Tally {
  const all = sortBy([...earlier, entry], ['at']);
  const start = all.findLastIndex(({type}) => type !== 'found');
  const standing = all.slice(Math.max(0, start));
  // One person's scans of one minute are one entry, so a shelf of 500 stays small.
  const run = standing.filter(
    each =>
      each.type === 'found' &&
      each.userId === entry.userId &&
      minuteOf(each) === minuteOf(entry),
  );
  const qty = toQuantity(sumOf(run.map(each => each.qty)));
  const entries = standing.flatMap(each =>
    each === run.at(-1) ? {...each, qty} : run.includes(each) ? [] : each,
  );
  const last = entries.at(-1) ?? entry;
  // Finding none later says nothing new about the goods that were found.
  const telling = entries.findLast(
    each => each.type === 'recount' || each.qty !== '0',
  );
  return {
    entries,
    countedQty:
      last.type === 'cleared'
        ? null
        : toQuantity(sumOf(entries.map(each => each.qty))),
    at: (telling ?? last).at,
  };
}

/**
 * The moment as of which a line sets stock, and what moved between its own moment and that.
 * They differ where the line was posted as 0, and an earlier find was reported afterwards.
 */
async function standingOf(
  records: RecordReader,
  variant: Variant,
  {entries, at}: Tally,
): Promise<{at: Instant; moved: Big}> {
  const {countedAt = at} = variant;
  return at < countedAt && entries.some(entry => entry.at === countedAt)
    ? {
        at: countedAt,
        moved: sumOf(await goodsMovedBetween(records, variant, at, countedAt)),
      }
    : {at, moved: ZERO};
}

/** The line beside the books as they stood at its moment. */
export async function comparedWithBooks(
  records: RecordReader,
  item: Item,
  countId: string,
  {entries, countedQty, at}: Tally,
  lastExpected?: Decimal,
): Promise<CountLine> {
  const {variant} = item;
  const standing = await standingOf(records, variant, {
    entries,
    countedQty,
    at,
  });
  const onHand = await stockAsOf(records, variant, standing.at, lastExpected);
  const expectedQty = toQuantity(exact(onHand).minus(standing.moved));
  const superseded = standing.at < (variant.countedAt ?? at);
  const meanwhile = await goodsMovedBetween(
    records,
    variant,
    entries.find(({type}) => type !== 'cleared')?.at ?? at,
    at,
  );
  const counts = countedQty !== null && !superseded;
  const difference = counts ? exact(countedQty).minus(expectedQty) : ZERO;
  const cost = unitCostOf(item);
  return {
    id: countLineId(countId, variant.id),
    workspaceId: variant.workspaceId,
    countId,
    variantId: variant.id,
    entries,
    countedQty,
    at,
    expectedQty,
    difference: toQuantity(difference),
    value: cost && toAmount(difference.times(cost)),
    movedMeanwhile: counts && meanwhile.length > 0,
    superseded,
  };
}

/** Compares the lines afresh, since a device may have reported earlier movements meanwhile. Those of deleted variants go. */
export async function compareAgain(
  {records}: RuleContext,
  lines: readonly CountLine[],
): Promise<CountLine[]> {
  const items = await loadItems(
    records,
    lines.map(line => line.variantId),
  );
  const moved = lines.filter(({variantId, at}) => {
    const item = items.get(variantId);
    return item && mayHaveMovedSince(item.variant, at);
  });
  // Read together here, so that no line needs a query of its own.
  await records.find(
    'movements',
    'variantId',
    moved.map(line => line.variantId),
  );
  const compared: CountLine[] = [];
  for (const line of lines) {
    const item = items.get(line.variantId);
    if (!item) {
      records.remove('countLines', line.id);
      continue;
    }
    const fresh = await comparedWithBooks(
      records,
      item,
      line.countId,
      line,
      line.expectedQty,
    );
    compared.push(
      isEqual(fresh, line) ? line : records.put('countLines', fresh),
    );
  }
  return compared;
}

/** Sets the variant's stock by a line that has just been compared, if it is counted. */
export async function postLine(
  context: RuleContext,
  line: CountLine,
  note: string,
): Promise<void> {
  if (line.countedQty !== null) {
    const variant = await load(context.records, 'variants', line.variantId);
    const {at, moved} = await standingOf(context.records, variant, line);
    const countedQty = toQuantity(moved.plus(line.countedQty));
    await countStock(
      context,
      variant,
      countedQty,
      {at, note},
      line.expectedQty,
    );
  }
}
