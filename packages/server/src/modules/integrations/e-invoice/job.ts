import {hasEDocument, isBeingCancelled, type Invoice} from '@erp/domain';
import {range} from 'es-toolkit';
import type {
  CommitHook,
  JobHandler,
  JobRequest,
  Platform,
} from '../../../platform';
import {cancel} from './cancelling';
import {InvoiceFile, type InvoiceRef} from './invoice-file';
import {poll, send} from './sending';

export const E_INVOICE_JOB = 'e-invoice';

type Payload = InvoiceRef & {attempt: number};

async function takeStep(
  file: InvoiceFile,
  attempt: number,
): Promise<number | undefined> {
  const invoice = await file.read();
  if (invoice.eStatus === 'queued') {
    return send(file, invoice, attempt);
  }
  if (hasEDocument(invoice) && isBeingCancelled(invoice)) {
    return cancel(file, invoice, attempt);
  }
  if (
    hasEDocument(invoice) &&
    invoice.eStatus === 'sent' &&
    invoice.status !== 'cancelled'
  ) {
    return poll(file, invoice);
  }
  return undefined;
}

/** One job for each invoice. It does what the stored state calls for, so repeating it is harmless. */
export function eInvoiceJob(platform: Platform): JobHandler<Payload> {
  return {
    async run({attempt, ...ref}, stopping) {
      const file = new InvoiceFile(platform, ref, stopping);
      const afterMs = await takeStep(file, attempt);
      return afterMs === undefined
        ? undefined
        : {afterMs, payload: {...ref, attempt: attempt + 1}};
    },
    // For faults of our own, such as a lost database. The gateway's are handled in each step.
    retryDelaysMs: range(1, 1000).map(failures => failures * 5000),
  };
}

function jobFor(ref: InvoiceRef): JobRequest {
  return {
    kind: E_INVOICE_JOB,
    key: `${ref.workspaceId}:${ref.invoiceId}`,
    payload: {...ref, attempt: 0},
  };
}

function asksForWork(before: Invoice | null, invoice: Invoice): boolean {
  const isNewlyQueued =
    invoice.eStatus === 'queued' && before?.eStatus !== 'queued';
  const isCancelAsked = isBeingCancelled(invoice) && invoice.eProblem === null;
  return isNewlyQueued || isCancelAsked;
}

/** Stores the job in the transaction that queues a send or asks for a cancellation. */
export const enqueueEInvoiceWork: CommitHook = commit => {
  for (const change of commit.changes) {
    if (
      change.collection === 'invoices' &&
      change.record &&
      asksForWork(change.before, change.record)
    ) {
      commit.enqueue(
        jobFor({workspaceId: commit.workspaceId, invoiceId: change.id}),
      );
    }
  }
};
