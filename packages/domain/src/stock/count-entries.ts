import type {InferType} from 'yup';
import {loadItems, reportedMoment, type Item} from '../catalog';
import {
  defineCommand,
  exact,
  field,
  fieldMessages,
  FIGURE_LIMIT,
  firstVersion,
  invalid,
  load,
  NO_SUCH_RECORD,
  type RuleContext,
} from '../core';
import {readQuantity} from '../orders';
import {
  comparedWithBooks,
  countLineId,
  tallyWith,
  type CountEntry,
  type CountLine,
} from './count-line';
import type {StockCount} from './stock-count';

export const MOST_COUNT_ENTRIES = 1000;

const entrySchema = field.shape({
  variantId: field.id().required(),
  qty: field.stockLevel(),
  countedQty: field.stockLevel().nullable(),
});
export type CountEntryInput = InferType<typeof entrySchema>;

export interface EnteredLines {
  lines: CountLine[];
}

/** Reads a figure that is typed as counted. An empty field is no count of 0. */
export function readCounted(
  {product, variant}: Item,
  text: string,
): ReturnType<typeof readQuantity> {
  return text
    ? readQuantity(text, product.unit, variant.stockQty)
    : {qty: '0', fault: fieldMessages.required};
}

function meaningOf(
  {qty, countedQty}: CountEntryInput,
  path: string,
): Pick<CountEntry, 'type' | 'qty'> {
  if ((qty === undefined) === (countedQty === undefined)) {
    throw invalid({
      [`${path}.qty`]: {
        en: 'Give either what was found or a recount',
        tr: 'Ya bulunan miktarı ya da yeniden sayımı girin',
      },
    });
  }
  if (qty !== undefined) {
    return {type: 'found', qty};
  }
  return {type: countedQty ? 'recount' : 'cleared', qty: countedQty ?? '0'};
}

/**
 * The count that takes entries made for this one, then the posted ones before it.
 * A device that was offline at the posting loses nothing: its entries open a follow-up.
 */
async function countsFrom(
  context: RuleContext,
  count: StockCount,
): Promise<[string, ...string[]]> {
  const {records} = context;
  if (!count.followUpId) {
    return [count.id];
  }
  const [known] = await records.get('stockCounts', [count.followUpId]);
  const followUp =
    known ??
    records.put('stockCounts', {
      ...count,
      ...(await firstVersion(context, 'stockCounts', count.followUpId)),
      status: 'open',
      posting: null,
      followUpId: null,
      followUpOf: count.id,
    });
  return [...(await countsFrom(context, followUp)), count.id];
}

export const enterCount = defineCommand({
  summary:
    'Enter counted goods: `qty` adds to what anyone has found, `countedQty` replaces that, and null clears it',
  method: 'POST',
  path: '/stock-counts/:id/lines',
  collection: 'stockCounts',
  permissions: ['countGoods'],
  schema: field.shape({
    id: field.id().required(),
    lines: field.list(entrySchema, MOST_COUNT_ENTRIES).required(),
    at: field.instant(),
  }),
  async run(context, input): Promise<EnteredLines> {
    const {records, actor} = context;
    const countIds = await countsFrom(
      context,
      await load(records, 'stockCounts', input.id),
    );
    const lineIdsOf = (variantId: string): string[] =>
      countIds.map(id => countLineId(id, variantId));
    const variantIds = input.lines.map(line => line.variantId);
    const items = await loadItems(records, variantIds);
    await records.get('countLines', variantIds.flatMap(lineIdsOf));

    const lines = new Map<string, CountLine>();
    for (const [index, given] of input.lines.entries()) {
      const path = `lines[${index}]`;
      const item = items.get(given.variantId);
      if (!item) {
        throw invalid({[`${path}.variantId`]: NO_SUCH_RECORD});
      }
      const [known] = await records.get(
        'countLines',
        lineIdsOf(given.variantId),
      );
      const tally = tallyWith(known?.entries ?? [], {
        ...meaningOf(given, path),
        at: reportedMoment(context, item.variant, input.at),
        userId: actor.userId,
        userName: actor.name,
      });
      if (exact(tally.countedQty ?? 0).gte(FIGURE_LIMIT)) {
        throw invalid({[`${path}.qty`]: fieldMessages.tooLarge(FIGURE_LIMIT)});
      }
      const expected = known?.at === tally.at ? known.expectedQty : undefined;
      const line = await comparedWithBooks(
        records,
        item,
        countIds[0],
        tally,
        expected,
      );
      lines.set(line.id, records.put('countLines', line));
    }
    return {lines: [...lines.values()]};
  },
  queue: {title: {en: 'Counted goods', tr: 'Sayım girişi'}, effect: 'addition'},
});
