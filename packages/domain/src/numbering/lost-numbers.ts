import {sortBy} from 'es-toolkit';
import {
  invalid,
  type CalendarDate,
  type Decimal,
  type RuleContext,
} from '../core';
import {fillGap, isInGap, parseNumber} from './series';

/** What a device remembers of a numbered document. */
export interface Remembered {
  date: CalendarDate | null;
  party: string | null;
  total: Decimal | null;
  /** What makes a new document the same one: an invoice's order, or an e-invoice's invoice. */
  claim: string | null;
  /** An e-invoice's UUID. */
  uuid: string | null;
}

const NOTHING_REMEMBERED: Remembered = {
  date: null,
  party: null,
  total: null,
  claim: null,
  uuid: null,
};

/** A number that was given on a document that the server lacks. Its id is the number. */
export interface LostNumber extends Remembered {
  id: string;
  workspaceId: string;
  fate: 'lost' | 'givenTwice' | 'enteredAgain';
}

/** A marketplace's order gets a new id when it is imported again. */
export function orderClaim(order: {
  id: string;
  channel: string;
  externalId: string | null;
}): string {
  return `order ${order.channel} ${order.externalId ?? order.id}`;
}

export function eDocumentClaim({number}: {number?: string | null}): string {
  return `e-document ${number}`;
}

export async function lostNumberFor(
  {records, workspace}: RuleContext,
  claim: string,
): Promise<LostNumber | undefined> {
  // Most workspaces are spared the query.
  return workspace.wasRestored
    ? sortBy(await records.find('lostNumbers', 'claim', [claim]), ['id']).at(-1)
    : undefined;
}

/** Gives out a number that its series has passed, unless a document here has it. */
export async function reclaimNumber(
  context: RuleContext,
  number: string,
): Promise<string> {
  const place = parseNumber(number);
  if (!place || !(await isInGap(context, number))) {
    throw invalid({
      number: {
        en: 'Must be a number that is missing from its series',
        tr: 'Serisinde eksik olan bir numara olmalı',
      },
    });
  }
  await fillGap(context, place);
  await context.records.get('lostNumbers', [number]);
  context.records.put('lostNumbers', {
    ...NOTHING_REMEMBERED,
    id: number,
    workspaceId: context.workspace.id,
    fate: 'enteredAgain',
  });
  return number;
}

/**
 * The legal number and UUID that a document's e-invoice had before a restore. Sent
 * under them, it is the one that the provider holds, and the buyer gets no second.
 */
export async function reclaimEDocument(
  context: RuleContext,
  document: {number: string | null},
): Promise<{number: string; uuid: string | null} | undefined> {
  const lost = await lostNumberFor(context, eDocumentClaim(document));
  if (!lost) {
    return undefined;
  }
  const [own] = await context.records.get('lostNumbers', [
    document.number ?? '',
  ]);
  return own?.fate === 'givenTwice'
    ? undefined
    : {number: await reclaimNumber(context, lost.id), uuid: lost.uuid};
}
