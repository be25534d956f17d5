import {
  ANONYMOUS_TAX_NUMBER,
  load,
  withEInvoiceNews,
  type Invoice,
} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {systemActor, type Platform, type WriteUnit} from '../../../platform';
import type {EInvoiceGateway, GatewayError} from './gateway';
import {gatewayOf} from './workspace-gateway';

export interface InvoiceRef {
  workspaceId: string;
  invoiceId: string;
}

/** One invoice and its workspace's gateway, for work that happens outside the write lock. */
export class InvoiceFile {
  constructor(
    private readonly platform: Platform,
    private readonly ref: InvoiceRef,
    private readonly stopping?: AbortSignal,
  ) {}

  now(): number {
    return this.platform.clock().getTime();
  }

  read(): Promise<Invoice> {
    const {workspaceId, invoiceId} = this.ref;
    const records = new SqlRecords(this.platform.database.reader, workspaceId);
    return load(records, 'invoices', invoiceId);
  }

  /** `work` gets the invoice as it stands under the lock. */
  change<Result>(
    work: (unit: WriteUnit, invoice: Invoice) => Result | Promise<Result>,
  ): Promise<Result> {
    const {workspaceId, invoiceId} = this.ref;
    return this.platform.writer.write(
      {workspaceId, actor: systemActor('e-Arşiv')},
      async unit => work(unit, await load(unit.records, 'invoices', invoiceId)),
    );
  }

  /** Shows what holds the work up, without moving the status. */
  async noteProblem(
    seen: Invoice,
    {problem, detail}: GatewayError,
  ): Promise<void> {
    if (seen.eProblem !== problem) {
      await this.change((unit, invoice) =>
        unit.records.put(
          'invoices',
          withEInvoiceNews(invoice, {problem, detail}),
        ),
      );
    }
  }

  gateway(): Promise<EInvoiceGateway> {
    return gatewayOf(this.platform, this.ref.workspaceId, this.stopping);
  }

  /** The buyer's e-Fatura mailbox; null if the buyer gets an e-Arşiv invoice. */
  async buyerAlias({party}: Invoice): Promise<string | null> {
    return party.taxNumber && party.taxNumber !== ANONYMOUS_TAX_NUMBER
      ? (await this.gateway()).aliasOf(party.taxNumber)
      : null;
  }

  /** The invoice once it passes the test, or as it stands when the time is up. */
  async waitFor(
    isDone: (invoice: Invoice) => boolean,
    limitMs: number,
  ): Promise<Invoice> {
    const limit = AbortSignal.timeout(limitMs);
    let wake = (): void => {};
    const stop = this.platform.signals.listen(this.ref.workspaceId, () =>
      wake(),
    );
    limit.addEventListener('abort', () => wake());
    try {
      for (;;) {
        const changed = new Promise<void>(resolve => (wake = resolve));
        const invoice = await this.read();
        if (isDone(invoice) || limit.aborted) {
          return invoice;
        }
        await changed;
      }
    } finally {
      stop();
    }
  }
}
