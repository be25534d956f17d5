import {localMoment, type CalendarDate, type Instant} from './dates';
import {merged} from './merged';
import type {Collection, RecordOf, RecordReader} from './records';
import {invalid, NO_SUCH_RECORD, notFound, Refusal} from './refusal';
import type {Role} from './roles';
import type {WorkingSet} from './working-set';

export interface Actor {
  /** Null for the server's own work, such as a marketplace sync. */
  userId: string | null;
  name: string;
  role: Role;
}

/** All that a rule knows of the world. */
export interface RuleContext {
  records: WorkingSet;
  workspace: RecordOf<'workspaces'>;
  actor: Actor;
  now: Instant;
  newId: () => string;
  /** The next count of a series. Null on a device: only the server numbers. */
  nextCount: (series: string) => number | null;
}

/** The fields of every record that people edit. */
export interface Versioned {
  id: string;
  workspaceId: string;
  version: number;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Removal {
  outcome: 'deleted' | 'archived';
}

export function todayOf({now, workspace}: RuleContext): CalendarDate {
  return localMoment(now, workspace.timeZone).date;
}

export function seriesOf(prefix: string, date: CalendarDate): string {
  return `${prefix}-${date.slice(0, 4)}`;
}

/**
 * Takes the next number of a yearly series, such as INV-2027-000001. While a restore
 * is under review nobody knows where that stands, so the review has a series of its own.
 */
export function takeNumber(
  context: RuleContext,
  prefix: string,
  date: CalendarDate,
): string | null {
  const {review} = context.workspace;
  const series = seriesOf(prefix, date) + (review ? `-R${review.code}` : '');
  const count = context.nextCount(series);
  if (count === null) {
    return null;
  }
  return review ? `${series}-${count}` : numberIn(series, count);
}

/** A series without a hyphen, such as ABC2027, is one of legal e-invoice numbers. */
export function numberIn(series: string, count: number): string {
  return series.includes('-')
    ? `${series}-${String(count).padStart(6, '0')}`
    : series + String(count).padStart(9, '0');
}

/** Reads a record. `field` is the input's field that named it, if one did. */
export async function load<Name extends Collection>(
  records: RecordReader,
  collection: Name,
  id: string,
  field?: string,
): Promise<RecordOf<Name>> {
  const [record] = await records.get(collection, [id]);
  if (!record) {
    throw field ? invalid({[field]: NO_SUCH_RECORD}) : notFound();
  }
  return record;
}

export function idTaken(field: string): Refusal {
  const wording = {en: 'This id is already used', tr: 'Bu kimlik kullanımda'};
  return new Refusal('ID_TAKEN', wording, {}, {[field]: wording});
}

/** The first version of a record, under the id that its creator brought, if any. */
export async function firstVersion(
  context: RuleContext,
  collection: Collection,
  id: string | undefined,
  field = 'id',
): Promise<Versioned> {
  if (id && (await context.records.get(collection, [id])).length > 0) {
    throw idTaken(field);
  }
  return {
    id: id ?? context.newId(),
    workspaceId: context.workspace.id,
    version: 1,
    createdAt: context.now,
    updatedAt: context.now,
  };
}

/** The next version of a record. An undefined field keeps its value. */
export function revise<Item extends {version: number; updatedAt: Instant}>(
  context: RuleContext,
  record: Item,
  edits: Partial<Item>,
): Item {
  const next: Item = merged(record, {});
  for (const name in edits) {
    if (edits[name] !== undefined) {
      next[name] = edits[name];
    }
  }
  next.version = record.version + 1;
  next.updatedAt = context.now;
  return next;
}

export function versionConflict(current: unknown): Refusal {
  return new Refusal(
    'VERSION_CONFLICT',
    {
      en: 'Someone else changed this record in the meantime',
      tr: 'Bu kaydı bu arada başka biri değiştirdi',
    },
    {current},
  );
}

export function expectVersion(
  current: {version: number},
  baseVersion: number | undefined,
): void {
  if (baseVersion !== undefined && baseVersion !== current.version) {
    throw versionConflict(current);
  }
}
