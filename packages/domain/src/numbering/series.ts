import {maxBy} from 'es-toolkit';
import {activeMembers} from '../accounts';
import {
  field,
  invalid,
  numberIn,
  type RecordReader,
  type RuleContext,
} from '../core';

/** The last count of each series. Only the server has them. */
export interface Counters {
  all(): Readonly<Record<string, number>>;
  set(series: string, count: number): void;
}

export type CountingContext = RuleContext & {counters: Counters};

/** Who saw a series reach a count: a member's device or, without a user, the e-invoice gateway. */
export interface Witness {
  userId: string | null;
  name: string;
  count: number;
}

/** What is known of a series besides its counter. Its id is the series, such as INV-2027. */
export interface SeriesNotes {
  id: string;
  workspaceId: string;
  /** The counts up to the counter that were given elsewhere, or lost in a restore. In order. */
  gaps: Array<{from: number; to: number}>;
  witnesses: Witness[];
}

export interface SeriesState {
  series: string;
  last: number;
  next: string;
  gaps: SeriesNotes['gaps'];
  /** The one that saw the highest count. */
  witness: Witness | null;
}

const HIGHEST_COUNT = 999_999_998;
const SERIES = /^([A-Z]{2,6}-|[A-Z0-9]{3})\d{4}$/;
const NUMBER = /^([A-Z]{2,6}-\d{4})-(\d{6,9})$|^([A-Z0-9]{3}\d{4})(\d{9})$/;

export function isSeries(text: string): boolean {
  return SERIES.test(text);
}

/** Null for what is no number of a lasting series, such as that of an order taken during a review. */
export function parseNumber(
  number: string,
): {series: string; count: number} | null {
  const [, ours, ourCount, legal, legalCount] = NUMBER.exec(number) ?? [];
  const series = ours ?? legal;
  const count = Number(ourCount ?? legalCount);
  return series && count <= HIGHEST_COUNT && numberIn(series, count) === number
    ? {series, count}
    : null;
}

export const lastNumberSchema = field.shape({
  series: field
    .text(
      field.NAME_LENGTH,
      text =>
        !isSeries(text) && {
          en: 'Must be a series with its year, such as INV-2027 or ABC2027',
          tr: 'INV-2027 ya da ABC2027 gibi, yılıyla birlikte bir seri olmalı',
        },
    )
    .transform(field.inCase('toUpperCase'))
    .required(),
  last: field.wholeNumber(0, HIGHEST_COUNT).required(),
});

export function lastCount({counters}: CountingContext, series: string): number {
  return counters.all()[series] ?? 0;
}

async function notesOn(
  {records, workspace}: RuleContext,
  series: string,
): Promise<SeriesNotes> {
  const [notes] = await records.get('seriesNotes', [series]);
  return (
    notes ?? {id: series, workspaceId: workspace.id, gaps: [], witnesses: []}
  );
}

export async function seriesState(
  records: RecordReader,
  series: string,
  last: number,
): Promise<SeriesState> {
  const [notes] = await records.get('seriesNotes', [series]);
  const team = await activeMembers(records);
  // The word of someone who has been removed binds nobody.
  const trusted = (notes?.witnesses ?? []).filter(
    ({userId}) => !userId || team.some(member => member.userId === userId),
  );
  return {
    series,
    last,
    next: numberIn(series, last + 1),
    gaps: notes?.gaps ?? [],
    witness: maxBy(trusted, witness => witness.count) ?? null,
  };
}

/** The gap that a series ends in, if it ends in one. */
function lastGap(
  {gaps}: SeriesNotes,
  last: number,
): {from: number} | undefined {
  return gaps.find(gap => gap.to === last);
}

/** Moves a counter, which grows or shrinks the gap at the end of its series. */
function moveCounter(
  context: CountingContext,
  notes: SeriesNotes,
  to: number,
): void {
  const last = lastCount(context, notes.id);
  const from = lastGap(notes, last)?.from ?? last + 1;
  const earlier = notes.gaps.filter(gap => gap.from < from);
  const gaps = to < from ? earlier : [...earlier, {from, to}];
  context.records.put('seriesNotes', {...notes, gaps});
  context.counters.set(notes.id, to);
}

export async function raiseSeries(
  context: CountingContext,
  series: string,
  witness: Witness,
): Promise<void> {
  const notes = await notesOn(context, series);
  const isSame = ({userId}: Witness): boolean => userId === witness.userId;
  if (witness.count > (notes.witnesses.find(isSame)?.count ?? 0)) {
    const others = notes.witnesses.filter(each => !isSame(each));
    moveCounter(
      context,
      {...notes, witnesses: [...others, witness]},
      Math.max(witness.count, lastCount(context, series)),
    );
  }
}

/** Sets the last number that a series has used, anywhere. It never goes below one that is known to have been given. */
export async function setLastNumber(
  context: CountingContext,
  {series, last}: {series: string; last: number},
): Promise<SeriesState> {
  const notes = await notesOn(context, series);
  const current = lastCount(context, series);
  const {witness} = await seriesState(context.records, series, current);
  const givenHere = (lastGap(notes, current)?.from ?? current + 1) - 1;
  const given = Math.max(givenHere, witness?.count ?? 0);
  if (last < given) {
    const number = numberIn(series, given);
    throw invalid({
      last: {
        en: `At least ${given}: ${number} has been given`,
        tr: `En az ${given}: ${number} verilmiş`,
      },
    });
  }
  moveCounter(context, notes, last);
  if (last < current) {
    for (const {id} of await context.records.find('lostNumbers', 'fate', [
      'lost',
    ])) {
      const place = parseNumber(id);
      if (place?.series === series && place.count > last) {
        context.records.remove('lostNumbers', id);
      }
    }
  }
  return seriesState(context.records, series, last);
}

export async function isInGap(
  context: RuleContext,
  number: string,
): Promise<boolean> {
  const place = parseNumber(number);
  return (
    place !== null &&
    (await notesOn(context, place.series)).gaps.some(
      ({from, to}) => from <= place.count && place.count <= to,
    )
  );
}

/** Takes a number out of its gap, for a document that is entered under it. */
export async function fillGap(
  context: RuleContext,
  {series, count}: {series: string; count: number},
): Promise<void> {
  const notes = await notesOn(context, series);
  const gaps = notes.gaps
    .flatMap(({from, to}) => [
      {from, to: Math.min(to, count - 1)},
      {from: Math.max(from, count + 1), to},
    ])
    .filter(({from, to}) => from <= to);
  context.records.put('seriesNotes', {...notes, gaps});
}
