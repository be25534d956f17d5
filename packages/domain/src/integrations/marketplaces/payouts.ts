// A marketplace collects from its shoppers, and pays many invoices at once less what it charges.
import {uniq} from 'es-toolkit';
import {bookAccountPayment, voidEntry, type AccountEntry} from '../../balances';
import {
  actionFields,
  defineCommand,
  exact,
  expectVersion,
  field,
  firstVersion,
  formatMoney,
  inEveryLanguage,
  invalid,
  load,
  refuseUnlikelyDate,
  revise,
  sumOf,
  toAmount,
  todayOf,
  wrongState,
  type CalendarDate,
  type Decimal,
  type Instant,
  type RuleContext,
  type Versioned,
  type Wording,
} from '../../core';
import {
  ALREADY_VOIDED,
  openAmountOf,
  openInvoice,
  voidingTrace,
  withPayments,
  type Invoice,
} from '../../invoices';
import {MARKETPLACE_NAMES, MARKETPLACES, type Marketplace} from '../../orders';

export const DEDUCTION_NAMES = {
  commission: {en: 'Commission', tr: 'Komisyon'},
  cargo: {en: 'Shipping', tr: 'Kargo'},
  service: {en: 'Service fee', tr: 'Hizmet bedeli'},
  withholding: {en: 'Tax withheld', tr: 'Stopaj'},
  penalty: {en: 'Fines', tr: 'Ceza'},
  other: {en: 'Other', tr: 'Diğer'},
} satisfies Record<string, Wording>;
export type DeductionType = keyof typeof DEDUCTION_NAMES;
export const DEDUCTION_TYPES = Object.keys(DEDUCTION_NAMES) as DeductionType[];

export interface PayoutPart {
  id: string;
  number: string | null;
  amount: Decimal;
}

/** Its `amount`, deductions and refunds add up to its invoices. */
export interface Payout extends Versioned {
  marketplace: Marketplace;
  date: CalendarDate;
  reference: string | null;
  /** The money that arrived. */
  amount: Decimal;
  deductions: Array<{type: DeductionType; amount: Decimal}>;
  invoices: PayoutPart[];
  /** What it paid back to shoppers for returns on settled invoices. Each id is that of the refund. */
  refunds: PayoutPart[];
  recordedBy: string;
  voidedAt: Instant | null;
  voidedBy: string | null;
}

const MOST_SETTLED = 1000;

/** What should arrive. */
export function payoutNet(open: Decimal[], keptBack: Decimal[]): Decimal {
  return toAmount(sumOf(open).minus(sumOf(keptBack)));
}

function notOpenThere(
  marketplace: Marketplace,
  number: string | null,
): Wording {
  const name = MARKETPLACE_NAMES[marketplace];
  return {
    en: `${number ?? 'A draft'} has nothing open with ${name}`,
    tr: `${number ?? 'Taslak'} için ${name} ile açık tutar yok`,
  };
}

async function invoicesToSettle(
  context: RuleContext,
  marketplace: Marketplace,
  ids: string[],
): Promise<Invoice[]> {
  await context.records.get('invoices', ids);
  const invoices: Invoice[] = [];
  for (const id of ids) {
    const invoice = await load(context.records, 'invoices', id, 'invoiceIds');
    if (invoice.channel !== marketplace || exact(openAmountOf(invoice)).eq(0)) {
      throw invalid({invoiceIds: notOpenThere(marketplace, invoice.number)});
    }
    invoices.push(await openInvoice(context, {id}, 'pay'));
  }
  return invoices;
}

async function creditsToRefund(
  {records}: RuleContext,
  marketplace: Marketplace,
  ids: string[],
): Promise<AccountEntry[]> {
  const credits: AccountEntry[] = [];
  for (const id of ids) {
    const {channel, number} = await load(records, 'returns', id, 'returnIds');
    const credit = await load(records, 'accountEntries', id, 'returnIds');
    if (channel !== marketplace || exact(credit.unappliedAmount).eq(0)) {
      throw invalid({returnIds: notOpenThere(marketplace, number)});
    }
    credits.push(credit);
  }
  return credits;
}

export const recordPayout = defineCommand({
  summary:
    "Settle a marketplace's invoices with one payout. Its money, deductions and refunded returns must add up to what is open on them",
  method: 'POST',
  path: '/payouts',
  collection: 'payouts',
  permissions: ['salesInvoices'],
  schema: field.shape({
    id: field.id(),
    marketplace: field.choice(MARKETPLACES).required(),
    amount: field.amountOrZero().required(),
    date: field.date(),
    reference: field.text().nullable(),
    deductions: field.list(
      field.shape({
        type: field.choice(DEDUCTION_TYPES).required(),
        amount: field.amountOrZero().required(),
      }),
      MOST_SETTLED,
    ),
    invoiceIds: field
      .list(field.id().required(), MOST_SETTLED)
      .min(1, {
        en: 'Name at least one invoice',
        tr: 'En az bir fatura belirtin',
      })
      .required(),
    returnIds: field.list(field.id().required(), MOST_SETTLED),
  }),
  async run(context, input): Promise<Payout> {
    const {records, workspace, actor} = context;
    const {
      marketplace,
      amount,
      date = todayOf(context),
      reference = null,
    } = input;
    refuseUnlikelyDate(date, 'happened', todayOf(context));
    const first = await firstVersion(context, 'payouts', input.id);
    const invoices = await invoicesToSettle(
      context,
      marketplace,
      uniq(input.invoiceIds),
    );
    const credits = await creditsToRefund(
      context,
      marketplace,
      uniq(input.returnIds ?? []),
    );
    const deductions = (input.deductions ?? []).filter(each =>
      exact(each.amount).gt(0),
    );
    const net = payoutNet(invoices.map(openAmountOf), [
      ...deductions.map(each => each.amount),
      ...credits.map(each => each.unappliedAmount),
    ]);
    if (!exact(net).eq(amount)) {
      const left = inEveryLanguage(language =>
        formatMoney(net, workspace.currency, language),
      );
      throw invalid({
        amount: {
          en: `The invoices less the deductions leave ${left.en}`,
          tr: `Faturalardan kesintiler düşülünce ${left.tr} kalıyor`,
        },
      });
    }

    const payoutId = first.id;
    const trace = {recordedBy: actor.name, voidedAt: null, voidedBy: null};
    const method = 'marketplace' as const;
    for (const invoice of invoices) {
      const payment = {
        ...trace,
        id: payoutId,
        payoutId,
        invoiceId: invoice.id,
        amount: openAmountOf(invoice),
        date,
        method,
      };
      withPayments(context, invoice, [...invoice.payments, payment]);
    }
    const refunds: PayoutPart[] = [];
    for (const credit of credits) {
      const refund = await bookAccountPayment(context, {
        contactId: credit.contactId,
        kind: 'sales',
        amount: credit.unappliedAmount,
        method,
        date,
        reference,
        refund: true,
        sourceId: credit.id,
      });
      records.put('accountEntries', {...refund, payoutId});
      refunds.push({
        id: refund.id,
        number: credit.reference,
        amount: refund.amount,
      });
    }
    return records.put('payouts', {
      ...first,
      ...trace,
      marketplace,
      date,
      reference,
      amount,
      deductions,
      invoices: invoices.map(invoice => ({
        id: invoice.id,
        number: invoice.number,
        amount: openAmountOf(invoice),
      })),
      refunds,
    });
  },
  pin: (input, {id, date}) => ({...input, id, date}),
  queue: {
    title: {en: 'Marketplace payout', tr: 'Pazaryeri hakedişi'},
    effect: 'addition',
    shows: ['amount'],
  },
});

export const voidPayout = defineCommand({
  summary: 'Void a payout, which reopens its invoices and returns',
  method: 'DELETE',
  path: '/payouts/:id',
  collection: 'payouts',
  permissions: ['salesInvoices'],
  schema: field.shape(actionFields),
  async run(context, {id, baseVersion}): Promise<Payout> {
    const {records} = context;
    const payout = await load(records, 'payouts', id);
    expectVersion(payout, baseVersion);
    if (payout.voidedAt) {
      throw wrongState(ALREADY_VOIDED);
    }
    const trace = voidingTrace(context);
    for (const invoice of await records.get(
      'invoices',
      payout.invoices.map(part => part.id),
    )) {
      withPayments(
        context,
        invoice,
        invoice.payments.map(each =>
          each.payoutId === id ? {...each, ...trace} : each,
        ),
      );
    }
    for (const refund of payout.refunds) {
      await voidEntry(
        context,
        await load(records, 'accountEntries', refund.id),
      );
    }
    return records.put('payouts', revise(context, payout, trace));
  },
  queue: {
    title: {en: 'Voided payout', tr: 'Hakediş iptali'},
    effect: 'addition',
    isDone: (_, payout: Payout) => payout.voidedAt !== null,
  },
});
