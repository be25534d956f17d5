import {
  E_INVOICE_PROBLEMS,
  inEveryLanguage,
  isBeingCancelled,
  providerWordsOf,
  settleCancellation,
  wrongState,
  type Invoice,
  type InvoiceWithEDocument,
} from '@erp/domain';
import {compact} from 'es-toolkit';
import type {MemberCall, Platform} from '../../../platform';
import {failureIn, keyOf} from './gateway';
import {InvoiceFile} from './invoice-file';

const LONGEST_RETRY_MS = 3_600_000;
/** Less than the time after which a device gives up on a request. */
const ANSWER_WITHIN_MS = 15_000;

async function askProvider(
  file: InvoiceFile,
  invoice: InvoiceWithEDocument,
): Promise<void> {
  const gateway = await file.gateway();
  const failure = await failureIn(gateway.cancelArchive(invoice.eUuid));
  // The reply to this call or an earlier one may be all that was lost.
  const isCancelled =
    !failure || (await gateway.stateOf(keyOf(invoice))).state === 'cancelled';
  if (!isCancelled && !['refused', 'account'].includes(failure.problem)) {
    throw failure;
  }
  await file.change((unit, current) =>
    settleCancellation(
      unit,
      current,
      isCancelled
        ? undefined
        : {problem: 'cancelRefused', detail: failure.detail},
    ),
  );
}

/** Cancels an e-Arşiv invoice at the provider, then here. It is tried until the provider says yes or no. */
export async function cancel(
  file: InvoiceFile,
  invoice: InvoiceWithEDocument,
  attempt: number,
): Promise<number | undefined> {
  const failure = await failureIn(askProvider(file, invoice));
  if (!failure) {
    // One that still stands may have its verdict to come.
    return invoice.eStatus === 'sent' ? 0 : undefined;
  }
  await file.noteProblem(invoice, failure);
  return Math.min(1000 * 2 ** attempt, LONGEST_RETRY_MS);
}

/** The answer to a cancel that needs the provider: its outcome, or 202 while there is none. */
export async function cancellationOutcome(
  platform: Platform,
  {workspaceId, reply}: MemberCall<unknown>,
  asked: Invoice,
): Promise<Invoice> {
  if (!isBeingCancelled(asked)) {
    return asked;
  }
  const file = new InvoiceFile(platform, {workspaceId, invoiceId: asked.id});
  const invoice = await file.waitFor(
    current => !isBeingCancelled(current) || current.eProblem !== null,
    ANSWER_WITHIN_MS,
  );
  if (invoice.eProblem === 'cancelRefused') {
    throw wrongState(
      inEveryLanguage(language =>
        compact([
          E_INVOICE_PROBLEMS.cancelRefused[language],
          providerWordsOf(invoice),
        ]).join(': '),
      ),
    );
  }
  reply.code(isBeingCancelled(invoice) ? 202 : 200);
  return invoice;
}
