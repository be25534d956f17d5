import {
  companyOf,
  load,
  localMoment,
  type ImportedOrder,
  type Invoice,
  type Language,
  type RecordReader,
} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import type {Platform} from '../../../platform';
import {invoicePrintout} from '../invoice-printout';
import {Printer} from '../printer';
import {cargoLabelsOf} from './cargo-labels';
import {packedOrders} from './packed-order';
import {pickListPrintout} from './pick-list';

interface Shop {
  records: RecordReader;
  workspaceId: string;
}

/** With a thread of its own, so that a morning's invoices hold up nobody's printing. */
export class MarketplacePapers {
  private readonly printer: Printer;

  constructor(private readonly platform: Platform) {
    this.printer = new Printer(platform);
  }

  /** Without its payments, which are between the marketplace and the seller. */
  async buyersInvoice(invoice: Invoice): Promise<Buffer> {
    const {workspaceId} = invoice;
    const records = new SqlRecords(this.platform.database.reader, workspaceId);
    const print = await this.printer.forCaller({records, workspaceId});
    return print([invoicePrintout({...invoice, paidAmount: '0.00'}, 'tr')]);
  }

  async pickList(
    shop: Shop,
    orders: ImportedOrder[],
    language: Language,
  ): Promise<Buffer> {
    const {records, workspaceId} = shop;
    const workspace = await load(records, 'workspaces', workspaceId);
    const head = {
      company: await companyOf(records, workspace),
      date: localMoment(this.platform.clock(), workspace.timeZone).date,
    };
    const print = await this.printer.forCaller(shop);
    return print([
      pickListPrintout(await packedOrders(records, orders), head, language),
    ]);
  }

  async cargoLabels(
    {records, workspaceId}: Shop,
    orders: ImportedOrder[],
  ): Promise<Buffer> {
    const company = await companyOf(
      records,
      await load(records, 'workspaces', workspaceId),
    );
    const parcels = (await packedOrders(records, orders)).flatMap(
      cargoLabelsOf,
    );
    return this.printer.labels({sender: company.name, parcels});
  }

  close(): Promise<void> {
    return this.printer.close();
  }
}
