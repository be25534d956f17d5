import {
  createEDocument,
  moveEInvoice,
  withEInvoiceNews,
  type Invoice,
  type InvoiceWithEDocument,
} from '@erp/domain';
import {clamp} from 'es-toolkit';
import {failureIn, keyOf} from './gateway';
import type {InvoiceFile} from './invoice-file';
import {ublOf} from './ubl';

const SECOND_MS = 1000;
const RESEND_DELAYS_MS = [0.5 * SECOND_MS, 2.5 * SECOND_MS];
const CLOSE_WATCH_MS = 600 * SECOND_MS;
/** A buyer has eight days from delivery to reject, and delivery may take some. */
const BUYER_IS_SILENT_MS = 15 * 86_400 * SECOND_MS;

/** How long until the next question, for a document sent so long ago. */
export function pollDelayMs(ageMs: number): number {
  return ageMs < CLOSE_WATCH_MS
    ? clamp(ageMs / 2, 0.5 * SECOND_MS, 15 * SECOND_MS)
    : Math.min(ageMs / 10, 3600 * SECOND_MS);
}

async function upload(file: InvoiceFile, queued: Invoice): Promise<void> {
  const gateway = await file.gateway();
  const alias = await file.buyerAlias(queued);
  const triedBefore = queued.eDocument?.mayHaveArrived ?? false;
  const noteFate = (mayHaveArrived: boolean): Promise<Invoice> =>
    file.change(async unit => {
      const type = alias ? 'eInvoice' : 'eArchive';
      const numbered = await createEDocument(unit, queued.id, type);
      const news = {document: {mayHaveArrived}};
      return unit.records.put('invoices', withEInvoiceNews(numbered, news));
    });

  // The UUID, the number and this doubt are on disk before anything leaves.
  const invoice = (await noteFate(true)) as InvoiceWithEDocument;
  const key = keyOf(invoice);
  const failure = await failureIn(gateway.send(key, ublOf(invoice), alias));
  if (!failure) {
    return;
  }
  if (failure.problem === 'unreachable') {
    throw failure;
  }
  // A refusal of this upload says nothing of an earlier one whose reply was lost.
  if (triedBefore && (await gateway.stateOf(key)).state !== 'missing') {
    return;
  }
  await noteFate(false);
  throw failure;
}

/** Uploads a queued e-invoice. Answers how long until the next step, if there is one. */
export async function send(
  file: InvoiceFile,
  queued: Invoice,
  attempt: number,
): Promise<number | undefined> {
  const failure = await failureIn(upload(file, queued));
  if (!failure) {
    await file.change((unit, invoice) =>
      moveEInvoice(unit, invoice, 'sent', {document: {sentAt: unit.now}}),
    );
    return 0;
  }
  const {problem, detail} = failure;
  if (problem === 'unreachable' && attempt < RESEND_DELAYS_MS.length) {
    return RESEND_DELAYS_MS[attempt];
  }
  await file.change((unit, invoice) => {
    // A refused lookup or status call is no verdict on the document.
    const isVerdict =
      problem === 'refused' && invoice.eDocument?.mayHaveArrived === false;
    return isVerdict
      ? moveEInvoice(unit, invoice, 'rejected', {problem, detail})
      : moveEInvoice(unit, invoice, 'failed', {
          problem: problem === 'refused' ? 'unreachable' : problem,
          detail,
        });
  });
  return undefined;
}

async function takeVerdict(
  file: InvoiceFile,
  sent: InvoiceWithEDocument,
  ageMs: number,
): Promise<void> {
  const answer = await (await file.gateway()).stateOf(keyOf(sent));
  const awaits = answer.state === 'pending' ? answer.awaits : undefined;
  const isUnopposed = awaits === 'buyer' && ageMs > BUYER_IS_SILENT_MS;
  // A provider may list a new document late.
  const isWaiting =
    (answer.state === 'pending' && !isUnopposed) ||
    (answer.state === 'missing' && ageMs < CLOSE_WATCH_MS);
  if (isWaiting && !sent.eProblem && awaits === sent.eDocument.awaits) {
    return;
  }
  const detail = 'detail' in answer ? answer.detail : undefined;
  await file.change((unit, invoice) => {
    if (isWaiting) {
      return unit.records.put(
        'invoices',
        withEInvoiceNews(invoice, {document: {awaits}}),
      );
    }
    switch (answer.state) {
      case 'pending':
      case 'accepted':
        return moveEInvoice(unit, invoice, 'accepted');
      case 'missing':
      case 'undelivered':
        return moveEInvoice(unit, invoice, 'failed', {
          problem: 'undelivered',
          detail,
          document: {mayHaveArrived: false},
        });
      default:
        return moveEInvoice(unit, invoice, 'rejected', {
          problem: answer.state === 'buyerRejected' ? answer.state : 'refused',
          detail,
        });
    }
  });
}

/** Asks what became of a sent e-invoice. One that cannot be asked about stays sent. */
export async function poll(
  file: InvoiceFile,
  sent: InvoiceWithEDocument,
): Promise<number | undefined> {
  const ageMs = file.now() - Date.parse(sent.eDocument.sentAt as string);
  const failure = await failureIn(takeVerdict(file, sent, ageMs));
  if (failure && failure.problem !== 'unreachable') {
    await file.noteProblem(sent, failure);
  }
  const {eStatus} = await file.read();
  // One that was sent while the clock was ahead is not watched closely until that date.
  return eStatus === 'sent' ? pollDelayMs(Math.abs(ageMs)) : undefined;
}
