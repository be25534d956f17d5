import {addDays, localMoment} from '@erp/domain';

export const daysAgo = (days: number) =>
  addDays(localMoment(new Date(), 'Europe/Istanbul').date, -days);

/** One contact's account, with documents whose totals are the amounts given. */
export async function booksOf(owner, contactFields = {}) {
  const contact = await owner.addContact({type: 'both', ...contactFields});
  const {variants} = await owner.addProduct({
    sku: contact.id,
    stockQty: 10_000,
    vatRate: 0,
  });
  const contactId = contact.id;
  const home = `/contacts/${contactId}`;
  const order = (unitPrice, {qty = 1, kind = 'sales'} = {}) =>
    owner.addOrder(
      {kind, contactId, lines: [{variantId: variants[0].id, qty, unitPrice}]},
      ['confirm'],
    );
  const deliver = ({id, kind}, qty?: number) =>
    owner.post(`/orders/${id}/${kind === 'sales' ? 'ship' : 'receive'}`, {
      lines: qty && [{variantId: variants[0].id, qty}],
    });
  const bill = ({id: orderId}, fields = {}) =>
    owner.post('/invoices', {orderId, issue: true, ...fields});
  const payment = (amount, fields = {}) => ({
    contactId,
    kind: 'sales',
    amount,
    method: 'bank',
    ...fields,
  });
  const statement = (query = '') => owner.get(`${home}/statement?${query}`);
  return {
    owner,
    contactId,
    home,
    order,
    deliver,
    bill,
    payment,
    statement,
    invoice: async (total, {age = 0, kind = 'sales'} = {}) =>
      bill(await deliver(await order(total, {kind})), {
        issueDate: daysAgo(age),
      }),
    pay: (amount, fields = {}) =>
      owner.post('/account-payments', payment(amount, fields)),
    refusal: async (amount, fields = {}) =>
      (
        await owner.attempt(
          'POST',
          '/account-payments',
          payment(amount, fields),
        )
      ).body,
    opening: (amount, {age = 0, kind = 'sales'} = {}) =>
      owner.put(`${home}/opening-balance`, {kind, amount, date: daysAgo(age)}),
    balance: async () => (await statement()).closing,
    unapplied: async ({id}) =>
      (await owner.get(`/account-payments/${id}`)).unappliedAmount,
    open: (...invoices) =>
      Promise.all(
        invoices.map(async ({id}) => {
          const {grandTotal, paidAmount} = await owner.get(`/invoices/${id}`);
          return grandTotal - paidAmount;
        }),
      ),
    report: () => owner.get(`/reports?from=${daysAgo(365)}&to=${daysAgo(0)}`),
  };
}
