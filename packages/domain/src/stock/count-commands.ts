import {
  actionFields,
  always,
  defineCommand,
  exact,
  expectVersion,
  field,
  firstVersion,
  load,
  Refusal,
  revise,
  todayOf,
  withResultId,
  wrongState,
  type RuleContext,
  type Wording,
} from '../core';
import {compareAgain, postLine} from './count-line';
import {
  countTotalsOf,
  type CountStatus,
  type CountTotals,
  type StockCount,
} from './stock-count';

const CLOSED: Record<Exclude<CountStatus, 'open'>, Wording> = {
  posted: {en: 'This count has been posted', tr: 'Bu sayım stoğa işlenmiş'},
  cancelled: {en: 'This count is cancelled', tr: 'Bu sayım iptal edilmiş'},
};

async function loadOpenCount(
  {records}: RuleContext,
  input: {id: string; baseVersion?: number},
): Promise<StockCount> {
  const count = await load(records, 'stockCounts', input.id);
  expectVersion(count, input.baseVersion);
  if (count.status !== 'open') {
    throw wrongState(CLOSED[count.status]);
  }
  return count;
}

export const startStockCount = defineCommand({
  summary: 'Start a stock count of everything, a category or a brand',
  method: 'POST',
  path: '/stock-counts',
  collection: 'stockCounts',
  permissions: ['adjustStock'],
  schema: field.shape({
    id: field.id(),
    name: field.text().nullable(),
    category: field.text().nullable(),
    brand: field.text().nullable(),
  }),
  run: async (context, input): Promise<StockCount> =>
    context.records.put('stockCounts', {
      ...(await firstVersion(context, 'stockCounts', input.id)),
      name: input.name ?? todayOf(context),
      category: input.category ?? null,
      brand: input.brand ?? null,
      status: 'open',
      posting: null,
      followUpId: null,
      followUpOf: null,
    }),
  pin: withResultId,
  queue: {title: {en: 'New stock count', tr: 'Yeni sayım'}},
});

export const reviewStockCount = defineCommand({
  summary:
    "Compare an open count's lines with the books again, and say what posting would change",
  method: 'POST',
  path: '/stock-counts/:id/review',
  collection: 'stockCounts',
  permissions: ['countGoods'],
  schema: field.shape(actionFields),
  needsConnection: always,
  async run(context, input): Promise<CountTotals> {
    const {id} = await loadOpenCount(context, input);
    const lines = await context.records.find('countLines', 'countId', [id]);
    return countTotalsOf(await compareAgain(context, lines));
  },
});

type Reviewed = Partial<Pick<CountTotals, 'countedLines' | 'countedUnits'>>;

function refuseUnreviewed(totals: CountTotals, seen: Reviewed): void {
  const {countedLines = totals.countedLines} = seen;
  const {countedUnits = totals.countedUnits} = seen;
  if (
    countedLines !== totals.countedLines ||
    !exact(countedUnits).eq(totals.countedUnits)
  ) {
    throw new Refusal('COUNT_CHANGED', {
      en: 'More was counted after your review. Review the count again before you post it',
      tr: 'İncelemenizden sonra sayıma yeni giriş yapıldı. Stoğa işlemeden önce yeniden inceleyin',
    });
  }
}

export const postStockCount = defineCommand({
  summary:
    'Post a count: each counted line sets stock as of its own moment. `countedLines` and `countedUnits` hold it to what was reviewed',
  method: 'POST',
  path: '/stock-counts/:id/post',
  collection: 'stockCounts',
  permissions: ['adjustStock'],
  schema: field.shape({
    ...actionFields,
    countedLines: field.wholeNumber(0, Number.MAX_SAFE_INTEGER),
    countedUnits: field.stockLevel(),
  }),
  async run(context, input): Promise<StockCount> {
    const {records, now, actor} = context;
    const count = await loadOpenCount(context, input);
    const stored = await records.find('countLines', 'countId', [count.id]);
    refuseUnreviewed(countTotalsOf(stored), input);
    const lines = await compareAgain(context, stored);
    const totals = countTotalsOf(lines);
    if (totals.countedLines === 0) {
      throw wrongState({
        en: 'Nothing has been counted yet',
        tr: 'Henüz hiçbir ürün sayılmadı',
      });
    }
    for (const line of lines) {
      await postLine(context, line, count.name);
    }
    return records.put(
      'stockCounts',
      revise(context, count, {
        status: 'posted',
        posting: {at: now, userName: actor.name, totals},
        followUpId: context.newId(),
      }),
    );
  },
  queue: {
    title: {en: 'Posting of a count', tr: 'Sayımı stoğa işleme'},
    effect: 'step',
    isDone: (_, count: StockCount) => count.status === 'posted',
    remedies: ({code}) =>
      code === 'COUNT_CHANGED'
        ? [
            {
              title: {en: 'Post all of it', tr: 'Tümünü stoğa işle'},
              corrections: {countedLines: undefined, countedUnits: undefined},
            },
          ]
        : [],
  },
});

export const cancelStockCount = defineCommand({
  summary: 'Cancel an open count, which changes no stock',
  method: 'POST',
  path: '/stock-counts/:id/cancel',
  collection: 'stockCounts',
  permissions: ['adjustStock'],
  schema: field.shape(actionFields),
  run: async (context, input): Promise<StockCount> =>
    context.records.put(
      'stockCounts',
      revise(context, await loadOpenCount(context, input), {
        status: 'cancelled',
      }),
    ),
  queue: {
    title: {en: 'Cancellation of a count', tr: 'Sayım iptali'},
    effect: 'step',
    isDone: (_, count: StockCount) => count.status === 'cancelled',
  },
});
