// Several users bill, pay, refund and undo at random, at the same time. The model
// knows only what each accepted call adds to the balance, and nothing of shares.
import {range, sum, sumBy} from 'es-toolkit';
import {expect, test} from 'vitest';
import {Random} from '../../../../bench/support/random';
import {checkBooks} from '../../src/operations/check';
import {serverForFile} from '../support';
import {booksOf, daysAgo} from './books';

const server = serverForFile();
const USERS = 3;
const STEPS = 40;

test.each([1, 2, 3])(
  'an account stays right under random use: seed %i',
  async seed => {
    const books = await booksOf(await server.owner());
    const {owner, home} = books;
    const effects = new Map<string, number>();
    const [orders, invoices, payments] = [[], [], []];
    const note = ({id, kind}, owed: number) =>
      effects.set(id, kind === 'sales' ? owed : -owed);

    async function accepted(method: string, route: string, body?) {
      const reply = await owner.attempt(method, route, body);
      if (reply.status < 300) return reply.body;
      expect(['OVERPAYMENT', 'WRONG_STATE']).toContain(reply.body.code);
    }

    async function act(random: Random) {
      const kind = random.chance(0.75) ? 'sales' : 'purchase';
      const amount = random.between(1, 12) * 25;
      const age = random.between(0, 100);
      const recent = records =>
        random.pick(records.filter(each => each.kind === kind).slice(-5));
      const [order, invoice, payment] = [orders, invoices, payments].map(
        recent,
      );
      const pay = async (fields = {}) => {
        const booked = await books.pay(amount, {
          kind,
          date: daysAgo(age),
          ...fields,
        });
        note(booked, -amount);
        payments.push(booked);
      };
      async function bill() {
        if (order) orders.splice(orders.indexOf(order), 1);
        const delivered = await books.deliver(
          order ?? (await books.order(amount, {kind})),
        );
        const issued = await books.bill(delivered, {issueDate: daysAgo(age)});
        note(issued, Number(issued.grandTotal));
        invoices.push(issued);
      }
      await random.pick([
        bill,
        bill,
        bill,
        pay,
        () => pay({invoiceIds: invoice && [invoice.id]}),
        async () => {
          const placed = await books.order(random.between(1, 12) * 25, {kind});
          orders.push(placed);
          await pay({orderId: placed.id});
        },
        async () => {
          const body = books.payment(amount, {
            kind,
            refund: true,
            alreadyPaid: random.chance(0.3),
          });
          const refund = await accepted('POST', '/account-payments', body);
          if (!refund) return;
          note(refund, amount);
          payments.push(refund);
        },
        async () => {
          const paid =
            invoice &&
            (await accepted('POST', `/invoices/${invoice.id}/payments`, {
              amount: 25,
              method: 'cash',
            }));
          if (paid) note({kind, id: paid.payments.at(-1).id}, -25);
        },
        async () => {
          if (
            payment &&
            (await accepted('DELETE', `/account-payments/${payment.id}`))
          )
            note(payment, 0);
        },
        async () => {
          if (
            invoice &&
            (await accepted('POST', `/invoices/${invoice.id}/cancel`))
          )
            note(invoice, 0);
        },
        async () =>
          openings.push(await books.opening(amount - 150, {kind, age})),
        () => owner.post(`${home}/apply-credit`, {kind}),
      ])();
    }

    const openings = [];
    await Promise.all(
      range(USERS).map(async user => {
        const random = new Random(seed * 100 + user);
        for (const _ of range(STEPS)) await act(random);
      }),
    );
    for (const opening of openings.sort(
      (one, other) => one.version - other.version,
    ))
      note(opening, Number(opening.amount));

    const balance = sum([...effects.values()]);
    expect(Number(await books.balance())).toBe(balance);
    expect(Number((await books.statement(`from=${daysAgo(30)}`)).closing)).toBe(
      balance,
    );
    const before = await books.report();
    const open = ageing => sumBy(Object.values(ageing), Number);
    expect(
      open(before.receivables) -
        before.customerCredit -
        (open(before.payables) - before.supplierCredit),
    ).toBe(balance);

    const large = await books.pay(1_000_000);
    expect(1_000_000 - large.unappliedAmount).toBe(open(before.receivables));
    await owner.delete(`/account-payments/${large.id}`);
    expect(await books.report()).toEqual(before);
    expect((await checkBooks(server.platform.database)).faults).toEqual([]);
    expect(effects.size).toBeGreaterThan(40);
  },
  120_000,
);
