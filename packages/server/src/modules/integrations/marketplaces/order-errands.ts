// Neither marketplace takes an idempotency key, so a call of unknown fate is looked up before it is repeated.
import {
  canGoToMarketplace,
  completeWriteBack,
  importOrder,
  MARKETPLACE_NAMES,
  openImported,
  Refusal,
  setWriteBack,
  writeBackStanding,
  wrongState,
  type ImportedOrder,
  type Invoice,
  type Marketplace,
  type Parcel,
  type WriteBack,
  type WriteBackKind,
} from '@erp/domain';
import {systemActor, type Platform, type WriteUnit} from '../../../platform';
import type {MarketplacePapers} from '../../documents';
import {MarketplaceError} from './clients';
import {linkTo} from './invoice-links';
import {jobFor, type Link} from './link';

export interface OrderRef {
  workspaceId: string;
  marketplace: Marketplace;
  orderId: string;
}

interface Errand {
  kind: WriteBackKind;
  /** As it was before this attempt. */
  task: WriteBack;
  order: ImportedOrder;
  invoice?: Invoice;
}

/** Null drops the write-back. */
type Outcome = (Partial<WriteBack> & {parcels?: Parcel[]}) | null;

const DONE: Outcome = {state: 'done'};
/** Trendyol makes the package for the remaining goods a little later. */
const FOLLOW_UP_MS = 3000;

/** `work` gets the order as it stands under the lock. */
export function writeOrder<Result>(
  {writer}: Platform,
  {workspaceId, marketplace, orderId}: OrderRef,
  work: (unit: WriteUnit, order: ImportedOrder) => Result | Promise<Result>,
): Promise<Result> {
  return writer.write(
    {workspaceId, actor: systemActor(MARKETPLACE_NAMES[marketplace])},
    async unit => work(unit, await openImported(unit, {id: orderId})),
  );
}

export class OrderErrands {
  constructor(
    private readonly platform: Platform,
    private readonly papers: MarketplacePapers,
    private readonly link: Link,
    private readonly ref: OrderRef,
    private readonly stopping: AbortSignal,
  ) {}

  /** False if it is still pending, and to be tried again. */
  async run(kind: WriteBackKind, isLastTry: boolean): Promise<boolean> {
    const errand = await this.begin(kind);
    if (!errand) {
      return true;
    }
    const outcome = await this.attempt(errand).catch((error): Outcome => {
      this.stopping.throwIfAborted();
      if (!(error instanceof MarketplaceError || error instanceof Refusal)) {
        throw error;
      }
      const wasTurnedAway =
        error instanceof MarketplaceError &&
        ['rateLimited', 'credentials', 'blocked'].includes(error.kind);
      return {
        state: isLastTry ? 'failed' : 'pending',
        problem: error.wording,
        ...(wasTurnedAway && {mayHaveArrived: errand.task.mayHaveArrived}),
      };
    });
    await this.finish(errand, outcome);
    return outcome?.state !== 'pending';
  }

  /** The doubt is on disk before anything leaves. */
  private begin(kind: WriteBackKind): Promise<Errand | null> {
    return writeOrder(this.platform, this.ref, async (unit, order) => {
      const task = order.marketplace.writeBack?.[kind];
      if (task?.state !== 'pending') {
        return null;
      }
      const [invoice] = await unit.records.get(
        'invoices',
        task.invoiceId ? [task.invoiceId] : [],
      );
      const isWithdrawn = invoice
        ? !canGoToMarketplace(invoice)
        : kind === 'packed' && order.status === 'cancelled';
      if (isWithdrawn) {
        setWriteBack(
          unit,
          order,
          kind,
          task.mayHaveArrived ? {...task, state: 'byHand'} : null,
        );
        return null;
      }
      setWriteBack(unit, order, kind, {...task, mayHaveArrived: true});
      return {kind, task, order, invoice};
    });
  }

  private async attempt(errand: Errand): Promise<Outcome> {
    const {kind, task} = errand;
    // A cancellation is fined, so it never goes on an old reading.
    const standing =
      task.mayHaveArrived || kind === 'unsupplied'
        ? await this.lookUp(errand)
        : 'due';
    if (standing !== 'due') {
      return standing === 'there' ? DONE : null;
    }
    try {
      return {...DONE, parcels: (await this.send(errand)) ?? undefined};
    } catch (error) {
      if (error instanceof Refusal && error.code === 'WRONG_STATE') {
        return {
          state: 'byHand',
          problem: error.wording,
          mayHaveArrived: task.mayHaveArrived,
        };
      }
      // Both answer a package that they do not know as they do wrong credentials. Looking it up tells which.
      if (
        error instanceof MarketplaceError &&
        ['refused', 'credentials'].includes(error.kind)
      ) {
        return this.afterRefusal(errand, error);
      }
      throw error;
    }
  }

  private async afterRefusal(
    errand: Errand,
    error: MarketplaceError,
  ): Promise<Outcome> {
    const {mayHaveArrived} = errand.task;
    const isFile = errand.kind === 'invoiceFile';
    const name = MARKETPLACE_NAMES[this.ref.marketplace];
    const standing =
      isFile && error.status === 409
        ? await this.standingOfConflict(errand)
        : await this.lookUp(errand);
    if (standing === 'due') {
      const {wording} =
        error.kind === 'refused'
          ? error
          : new MarketplaceError('refused', name, `HTTP ${error.status}`);
      return {state: 'failed', problem: wording, mayHaveArrived};
    }
    if (standing === 'there' && isFile && !mayHaveArrived) {
      const problem = {
        en: `${name} already has an invoice for this order, and takes no second one`,
        tr: `${name} tarafında bu siparişin faturası zaten var; ikincisi kabul edilmiyor`,
      };
      return {state: 'byHand', problem, mayHaveArrived};
    }
    return standing === 'there' ? DONE : null;
  }

  /** The invoice that is in the way counts, unless it is one that the marketplace has rejected. */
  private async standingOfConflict({order}: Errand): Promise<'due' | 'there'> {
    const reading = await this.link.client.orders.lookUp(order);
    return reading && 'lines' in reading && reading.invoiceFile === 'rejected'
      ? 'due'
      : 'there';
  }

  private async lookUp({
    kind,
    task,
    order,
  }: Errand): Promise<ReturnType<typeof writeBackStanding>> {
    const reading = await this.link.client.orders.lookUp(order);
    if (!reading) {
      return 'due';
    }
    if ('fault' in reading) {
      throw wrongState({
        en: `The order could not be read again: ${reading.fault.en}`,
        tr: `Sipariş yeniden okunamadı: ${reading.fault.tr}`,
      });
    }
    await this.link.write((unit, integration) =>
      importOrder(unit, integration, reading),
    );
    return writeBackStanding(kind, task, reading);
  }

  private async send({
    kind,
    task,
    order,
    invoice,
  }: Errand): Promise<Parcel[] | void> {
    const {platform, ref} = this;
    const desk = this.link.client.orders;
    if (!invoice) {
      return kind === 'packed'
        ? desk.pack(order)
        : desk.reportUnsupplied(order, task.lines ?? []);
    }
    const number = invoice.eDocument?.number ?? null;
    if (kind === 'invoiceNumber') {
      return desk.sendInvoiceNumber?.(order, number as string);
    }
    return desk.sendInvoice(order, {
      number,
      issuedAt: invoice.eDocument?.sentAt ?? invoice.createdAt,
      pdf: () => this.papers.buyersInvoice(invoice),
      link: () =>
        writeOrder(platform, ref, unit => linkTo(platform, unit, invoice)),
    });
  }

  private finish({kind}: Errand, outcome: Outcome): Promise<void> {
    return writeOrder(this.platform, this.ref, (unit, order) => {
      if (outcome?.state !== 'done') {
        const task = order.marketplace.writeBack?.[kind] as WriteBack;
        setWriteBack(unit, order, kind, outcome && {...task, ...outcome});
        return;
      }
      completeWriteBack(unit, order, kind, outcome.parcels);
      if (kind === 'unsupplied') {
        unit.enqueue(
          jobFor('pull', this.link.integration, FOLLOW_UP_MS, {
            requestedAt: unit.now,
          }),
        );
      }
    });
  }
}
