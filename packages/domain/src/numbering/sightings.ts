// After a restore, devices tell the server which numbers they have seen, before they forget them.
import {pick} from 'es-toolkit';
import {
  field,
  type CalendarDate,
  type Collection,
  type Decimal,
  type RecordReader,
} from '../core';
import {
  eDocumentClaim,
  orderClaim,
  type LostNumber,
  type Remembered,
} from './lost-numbers';
import {
  isInGap,
  lastCount,
  parseNumber,
  raiseSeries,
  type CountingContext,
} from './series';

/** What is read of a record of any kind. One that has a `number` takes part. */
interface Numbered {
  id: string;
  number?: string | null;
  eDocument?: {number: string} | null;
  eUuid?: string | null;
  status?: string;
  date?: CalendarDate;
  issueDate?: CalendarDate | null;
  grandTotal?: Decimal;
  contactId?: string;
  orderId?: string;
}

/** Where a stored record has its numbers, as JSON paths. */
export const NUMBER_PATHS = ['$.number', '$.eDocument.number'];

export const SIGHTINGS_AT_ONCE = 200;

export interface NumberOnRecord {
  collection: string;
  id: string;
  number: string;
}

export type Sighting = NumberOnRecord & Remembered;

export const sightingsSchema = field.shape({
  /** The device's cursor from before the restore. */
  cursor: field.text().required(),
  sightings: field
    .list(
      field.shape({
        collection: field.text().required(),
        id: field.text().required(),
        number: field.text().required(),
        date: field.date().nullable().default(null),
        party: field.text(field.NOTE_LENGTH).nullable().default(null),
        total: field
          .text()
          .matches(/^-?\d{1,20}\.\d\d$/)
          .nullable()
          .default(null),
        claim: field.text(field.NOTE_LENGTH).nullable().default(null),
        uuid: field.id().nullable().default(null),
      }),
      SIGHTINGS_AT_ONCE,
    )
    .required(),
});

async function recordOf(
  records: RecordReader,
  {collection, id}: NumberOnRecord,
): Promise<Numbered | undefined> {
  const [record] = await records.get(collection as Collection, [id]);
  return record as Numbered | undefined;
}

export async function sightingOf(
  records: RecordReader,
  seen: NumberOnRecord,
): Promise<Sighting> {
  const record = (await recordOf(records, seen)) ?? {id: seen.id};
  const [contact] = await records.get('contacts', [record.contactId ?? '']);
  const isLiveInvoice =
    seen.collection === 'invoices' && record.status !== 'cancelled';
  const [order] = isLiveInvoice
    ? await records.get('orders', [record.orderId ?? ''])
    : [];
  return {
    ...seen,
    date: record.issueDate ?? record.date ?? null,
    party: contact?.name ?? null,
    total: record.grandTotal ?? null,
    ...(seen.number === record.eDocument?.number
      ? {claim: eDocumentClaim(record), uuid: record.eUuid ?? null}
      : {claim: order ? orderClaim(order) : null, uuid: null}),
  };
}

export interface SightingsOutcome {
  /** How many of the numbers are on no such record here. */
  lacking: number;
  /** A series was raised, or a number turned out to have been given twice. */
  isNews: boolean;
}

/** Raises each series to what the device has seen, and notes the documents that are not here. */
export async function takeSightings(
  context: CountingContext,
  sightings: Sighting[],
): Promise<SightingsOutcome> {
  const {records, workspace, actor} = context;
  const outcome = {lacking: 0, isNews: false};
  for (const sighting of sightings) {
    const {number} = sighting;
    const place = parseNumber(number);
    if (!place) {
      continue;
    }
    const {series, count} = place;
    outcome.isNews ||= count > lastCount(context, series);
    await raiseSeries(context, series, {
      userId: actor.userId,
      name: actor.name,
      count,
    });
    const held = await recordOf(records, sighting);
    if (held?.number === number || held?.eDocument?.number === number) {
      continue;
    }
    outcome.lacking += 1;
    if ((await records.get('lostNumbers', [number])).length === 0) {
      const fate: LostNumber['fate'] = (await isInGap(context, number))
        ? 'lost'
        : 'givenTwice';
      outcome.isNews ||= fate === 'givenTwice';
      records.put('lostNumbers', {
        ...pick(sighting, ['date', 'party', 'total', 'uuid']),
        id: number,
        workspaceId: workspace.id,
        fate,
        claim: fate === 'lost' ? sighting.claim : null,
      });
    }
  }
  return outcome;
}
