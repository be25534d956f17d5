import {
  addDays,
  exact,
  openAmountOf,
  toAmount,
  type Contact,
  type Integration,
  type Invoice,
  type Item,
  type Order,
  liveItemsOf,
  type ProductWithVariants,
} from '@erp/domain';
import {range, uniq} from 'es-toolkit';
import type {Clerk} from './clerk';
import {CUSTOMERS, PRODUCTS, SUPPLIERS} from './sample-company';
import type {Shoppers} from './shoppers';

const MORNING_ORDERS = 30;
const DAYS = 29;
/** Invoices of these ages stay unpaid, one for each of the report's ageing columns. */
const OLD_DEBTS_DAYS = [140, 100, 70];
export const FIRST_DAY = 150;

type Step = 'confirm' | 'ship' | 'receive' | 'cancel';

/** A month of the sample company's business, entered day by day. */
export class History {
  private customers: Contact[] = [];
  private suppliers: Contact[] = [];
  private items: Item[] = [];
  private readonly paymentsDue = new Map<number, Invoice[]>();

  constructor(
    private readonly clerk: Clerk,
    private readonly shoppers: Shoppers,
  ) {}

  async write(connections: object[]): Promise<void> {
    const {clerk, shoppers} = this;
    await this.openShop();
    for (const daysAgo of OLD_DEBTS_DAYS) {
      await clerk.goTo(daysAgo);
      await this.invoice(await this.order('sales', ['confirm', 'ship']));
    }
    await clerk.goTo(DAYS + 1);
    shoppers.list(
      (await clerk.list<ProductWithVariants>('products')).flatMap(liveItemsOf),
    );
    // Off until the end: a month's stock figures within seconds would be refused as repeats.
    const integrations = await Promise.all(
      connections.map(connection =>
        clerk.post<Integration>('/integrations', {
          ...connection,
          enabled: false,
        }),
      ),
    );
    const sync = (): Promise<unknown> =>
      Promise.all(
        integrations.map(({id}) => clerk.post(`/integrations/${id}/sync`)),
      );
    await sync();

    for (const daysAgo of range(DAYS, -1, -1)) {
      await clerk.goTo(daysAgo);
      this.items = await clerk.plentifulItems();
      shoppers.dispatchAll();
      range(daysAgo > 0 ? clerk.between(1, 3) : MORNING_ORDERS).forEach(() =>
        shoppers.buy(this.items),
      );
      await sync();
      await this.workDay(daysAgo);
    }

    await this.collectOnAccount();
    shoppers.buyUnknown();
    shoppers.sendBack();
    for (const {id} of integrations) {
      await clerk.call('PATCH', `/integrations/${id}`, {enabled: true});
    }
    await sync();
  }

  private async openShop(): Promise<void> {
    const {clerk} = this;
    const add = (contacts: object[]): Promise<Contact[]> =>
      Promise.all(
        contacts.map(contact => clerk.post<Contact>('/contacts', contact)),
      );
    this.customers = await add(CUSTOMERS);
    this.suppliers = await add(SUPPLIERS);
    for (const product of PRODUCTS) {
      await clerk.post('/products', product);
    }
    this.items = await clerk.plentifulItems();
  }

  private async workDay(daysAgo: number): Promise<void> {
    const {clerk} = this;
    if (daysAgo % 7 === 1) {
      const order = await this.order(
        'purchase',
        daysAgo > 1 ? ['confirm', 'receive'] : ['confirm'],
      );
      if (order.status === 'received') {
        this.expectPayment(await this.invoice(order), daysAgo - 15);
      }
    }
    if (daysAgo > 2) {
      for (let left = clerk.between(1, 3); left > 0; left -= 1) {
        const invoice = await this.invoice(
          await this.order('sales', ['confirm', 'ship']),
        );
        this.expectPayment(invoice, daysAgo - clerk.between(0, 16));
      }
    } else {
      await this.order('sales', daysAgo === 2 ? ['confirm', 'cancel'] : []);
      await this.order('sales', ['confirm', 'ship']);
      await this.order('sales', ['confirm']);
    }
    if (daysAgo % 4 === 3) {
      const shipped = (await clerk.list<Order>('orders')).filter(
        order => order.channel !== 'direct' && order.status === 'shipped',
      );
      for (const order of shipped) {
        this.expectPayment(await this.invoice(order), daysAgo - 7);
      }
    }
    for (const invoice of this.paymentsDue.get(daysAgo) ?? []) {
      await this.pay(invoice);
      if (invoice.channel === 'direct' && invoice.number?.endsWith('7')) {
        await this.takeBack(invoice);
      }
    }
  }

  private async order(kind: Order['kind'], steps: Step[]): Promise<Order> {
    const {clerk} = this;
    const isSale = kind === 'sales';
    const discountPct = isSale ? clerk.pick([0, 0, 5, 10]) : 0;
    const lines = uniq(
      range(clerk.between(2, 4)).map(() => clerk.pick(this.items)),
    ).map(({variant}) => ({
      variantId: variant.id,
      qty: isSale ? clerk.between(2, 10) : clerk.between(3, 6) * 10,
      discountPct,
    }));
    const contactId = clerk.pick(isSale ? this.customers : this.suppliers).id;
    let order = await clerk.post<Order>('/orders', {kind, contactId, lines});
    for (const step of steps) {
      order = await clerk.post(`/orders/${order.id}/${step}`);
    }
    return order;
  }

  private async invoice(order: Order): Promise<Invoice> {
    const invoice = await this.clerk.post<Invoice>('/invoices', {
      orderId: order.id,
      issue: true,
    });
    if (
      order.kind === 'sales' &&
      order.channel === 'direct' &&
      this.clerk.between(1, 3) > 1
    ) {
      await this.clerk.post(`/invoices/${invoice.id}/einvoice/send`);
    }
    return invoice;
  }

  private async collectOnAccount(): Promise<void> {
    const {id, contactId, kind, date} = await this.order('sales', ['confirm']);
    for (const payment of [
      {amount: 1000, method: 'cash', orderId: id},
      {
        amount: 5000,
        method: 'cheque',
        reference: 'ZB 447102',
        dueDate: addDays(date, 45),
      },
    ]) {
      await this.clerk.post('/account-payments', {contactId, kind, ...payment});
    }
  }

  /** A day that is still to come leaves the invoice open. */
  private expectPayment(invoice: Invoice, daysAgo: number): void {
    this.paymentsDue.set(daysAgo, [
      ...(this.paymentsDue.get(daysAgo) ?? []),
      invoice,
    ]);
  }

  private async takeBack({id, lines}: Invoice): Promise<void> {
    await this.clerk.post('/returns', {
      invoiceId: id,
      lines: [{id: lines[0]?.id, qty: 1}],
      reason: 'Yanlış ürün',
    });
  }

  /** An earlier return's credit may have settled some or all of it. */
  private async pay({id, channel}: Invoice): Promise<void> {
    const {clerk} = this;
    const open = openAmountOf(
      await clerk.call<Invoice>('GET', `/invoices/${id}`),
    );
    if (exact(open).eq(0)) return;
    const direct = channel === 'direct';
    const half = exact(open).div(2).round(-1);
    const inPart = direct && clerk.between(1, 6) === 1 && half.gt(0);
    await clerk.post(`/invoices/${id}/payments`, {
      amount: inPart ? toAmount(half) : open,
      method: direct
        ? clerk.pick(['bank', 'bank', 'card', 'cash'])
        : 'marketplace',
    });
  }
}
