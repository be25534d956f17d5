import {
  exact,
  freeAmong,
  fromCents,
  openItemsOf,
  openItemsUpTo,
  openingBalancesOf,
  orderPayments,
  sidePrefix,
  toAmount,
  unappliedSum,
  type AccountEntry,
  type AccountSide,
  type CalendarDate,
  type Decimal,
  type OpenItem,
  type OrderKind,
  type OrderPayments,
  type StatementEntry,
} from '@erp/domain';
import {
  balanceCents,
  parseRows,
  readStatement,
  startsWith,
  textSum,
} from '@erp/store';
import {sql} from 'kysely';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import {ACCOUNT_RECORDS, openItemRows} from './ageing-queries';

export interface SideFigures {
  open: Decimal;
  overdue: Decimal;
  freeCredit: Decimal;
  /** Credit that is kept for orders. */
  deposits: Decimal;
}

export type ContactAccount = Record<OrderKind, SideFigures> & {
  /** Above zero the contact owes us. */
  balance: Decimal;
};

async function sideFigures(
  {db, records}: Reader,
  side: AccountSide,
  today: CalendarDate,
): Promise<SideFigures> {
  const credits = db
    .selectFrom('account_entries')
    .where('workspace_id', '=', '')
    .where(startsWith('credit_key', sidePrefix(side)));
  const sums = await db
    .selectFrom(openItemRows(side))
    .select([
      textSum('open_cents').as('open'),
      textSum(sql`open_cents * (due_date < ${today})`).as('overdue'),
      credits.select(textSum('credit_cents').as('cents')).as('credit'),
    ])
    .executeTakeFirstOrThrow();
  const credit = exact(fromCents(sums.credit ?? 0));
  const [contact] = await records.get('contacts', [side.contactId]);
  const forOrders = parseRows(
    'accountEntries',
    await credits
      .select('data')
      .where(sql<boolean>`+order_id is not null`)
      .execute(),
  );
  const deposits = contact?.walkIn
    ? credit
    : exact(unappliedSum(forOrders)).minus(
        unappliedSum(await freeAmong(records, forOrders)),
      );
  return {
    open: fromCents(sums.open),
    overdue: fromCents(sums.overdue),
    freeCredit: toAmount(credit.minus(deposits)),
    deposits: toAmount(deposits),
  };
}

export const contactBalance: LocalQuery<string, Decimal> = {
  name: 'contactBalance',
  reads: ACCOUNT_RECORDS,
  async run({db}, id) {
    const {cents} = await db
      .selectNoFrom(
        sql<string>`cast(${balanceCents('', id)} as text)`.as('cents'),
      )
      .executeTakeFirstOrThrow();
    return fromCents(cents);
  },
};

export const contactAccount: LocalQuery<
  {contactId: string; today: CalendarDate},
  ContactAccount
> = {
  name: 'contactAccount',
  reads: [...ACCOUNT_RECORDS, 'orders'],
  async run(reader, {contactId, today}) {
    const [balance, sales, purchase] = await Promise.all([
      contactBalance.run(reader, contactId),
      sideFigures(reader, {contactId, kind: 'sales'}, today),
      sideFigures(reader, {contactId, kind: 'purchase'}, today),
    ]);
    return {balance, sales, purchase};
  },
};

/** For the order editor, which writes orders at every keystroke and so must not follow them. */
export const contactStanding: LocalQuery<
  AccountSide & {today: CalendarDate},
  {balance: Decimal; overdue: Decimal}
> = {
  name: 'contactStanding',
  reads: ACCOUNT_RECORDS,
  run: async (reader, {today, ...side}) => ({
    balance: await contactBalance.run(reader, side.contactId),
    overdue: (await sideFigures(reader, side, today)).overdue,
  }),
};

/** Newest first. */
export const statementEntries: PagedQuery<{contactId: string}, StatementEntry> =
  {
    name: 'statementEntries',
    reads: ACCOUNT_RECORDS,
    async run({db}, {contactId, limit, offset}) {
      const own = sql`workspace_id = '' and contact_id = ${contactId}`;
      // Each of these records has an entry on that day, so the page lies within what follows it.
      const {rows} = await sql<{day: CalendarDate}>`
        select last_posted_on as day from invoices where ${own} and last_posted_on is not null
        union all select date from account_entries where ${own} and posted_cents <> 0
        order by day desc limit 1 offset ${offset + limit}`.execute(db);
      const period = {from: rows[0]?.day};
      const {entries} = await readStatement(db, '', contactId, period);
      return entries.reverse().slice(offset, offset + limit);
    },
  };

/** A side's first open items, and any further ones that the amount reaches. */
export const itemsToSettle: LocalQuery<
  AccountSide & {amount: Decimal; atLeast: number},
  OpenItem[]
> = {
  name: 'itemsToSettle',
  reads: ACCOUNT_RECORDS,
  async run({records}, {amount, atLeast, ...side}) {
    const reached = await openItemsUpTo(records, side, amount);
    return reached.length >= atLeast
      ? reached
      : openItemsOf(records, side, atLeast);
  },
};

export const paymentsOfOrder: LocalQuery<string, OrderPayments | null> = {
  name: 'paymentsOfOrder',
  reads: [...ACCOUNT_RECORDS, 'orders'],
  async run({records}, id) {
    const [order] = await records.get('orders', [id]);
    return order ? orderPayments(records, order) : null;
  },
};

export const openingBalances: LocalQuery<string, AccountEntry[]> = {
  name: 'openingBalances',
  reads: ['accountEntries'],
  run: ({records}, contactId) => openingBalancesOf(records, [contactId]),
};
