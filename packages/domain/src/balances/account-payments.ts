import {uniq} from 'es-toolkit';
import type {InferType} from 'yup';
import {
  actionFields,
  defineCommand,
  demand,
  exact,
  expectVersion,
  field,
  formatMoney,
  inEveryLanguage,
  invalid,
  load,
  mapById,
  NO_SUCH_RECORD,
  notFound,
  Refusal,
  refuseUnlikelyDate,
  todayOf,
  wrongState,
  type RecordReader,
  type RuleContext,
  type Wording,
} from '../core';
import {ACCOUNT_PAYMENT_METHODS} from '../invoices/invoice';
import {INVOICE_PERMISSIONS} from '../invoices/invoice-states';
import {ALREADY_VOIDED, refusePartOfPayout} from '../invoices/paid-amount';
import {ORDER_KIND_RULES, ORDER_KINDS} from '../orders';
import {isMoney, unappliedSum, type AccountEntry} from './account-entry';
import {depositsOf, freeCreditUpTo, saleOf} from './credit';
import {
  inSettlingOrder,
  isInvoice,
  openItemsUpTo,
  sidePrefix,
  type AccountSide,
  type OpenItem,
} from './open-items';
import {insertEntry, itemsWithIds, settle, voidEntry} from './shares';

const MOST_NAMED_INVOICES = 1000;

export const KEEP_ON_ACCOUNT: Wording = {
  en: 'Keep it on the account',
  tr: 'Cari hesaba işle',
};

export const RECORD_AS_PAID_OUT: Wording = {
  en: 'Record it as paid out',
  tr: 'Ödendi olarak işle',
};

const OF_ANOTHER_ACCOUNT: Wording = {
  en: 'This belongs to another contact, or to the other side of the account',
  tr: 'Bu kayıt başka bir cariye veya hesabın diğer tarafına ait',
};

const NOT_ISSUED: Wording = {
  en: 'This invoice is still a draft',
  tr: 'Bu fatura henüz taslak',
};

const NEEDS_A_SALE: Wording = {
  en: 'The walk-in customer’s payments must name an order or an invoice',
  tr: 'Perakende müşterinin ödemesinde sipariş veya fatura belirtilmelidir',
};

const paymentSchema = field.shape({
  id: field.id(),
  contactId: field.id().required(),
  kind: field.choice(ORDER_KINDS).required(),
  amount: field.amount().required(),
  method: field.choice(ACCOUNT_PAYMENT_METHODS).required(),
  date: field.date(),
  reference: field.text().nullable(),
  dueDate: field.date().nullable(),
  /** An opening balance or an open refund may be named too. */
  invoiceIds: field.list(field.id().required(), MOST_NAMED_INVOICES),
  orderId: field.id().nullable(),
  /** It settles nothing now. */
  keepAsCredit: field.flag(),
  refund: field.flag(),
  /** How a refund that was read says so. */
  type: field.choice(['payment', 'refund'] as const),
  /** For a refund: the one credit that it pays back. */
  sourceId: field.id(),
  /** For a refund: the money has left, so what no credit covers stands as an open item. */
  alreadyPaid: field.flag(),
});
export type AccountPaymentInput = InferType<typeof paymentSchema>;

function demandOfSide<Named extends AccountSide>(
  side: AccountSide,
  named: Named | undefined,
  path: string,
): Named {
  if (!named || sidePrefix(named) !== sidePrefix(side)) {
    throw invalid({[path]: named ? OF_ANOTHER_ACCOUNT : NO_SUCH_RECORD});
  }
  return named;
}

/** One that a colleague has paid or cancelled meanwhile is no fault: it just takes nothing. */
async function namedItems(
  records: RecordReader,
  input: AccountSide & {invoiceIds?: string[]},
): Promise<OpenItem[]> {
  const {invoiceIds = []} = input;
  const items = await itemsWithIds(records, uniq(invoiceIds));
  const byId = mapById(items);
  invoiceIds.forEach((id, index) => {
    const path = `invoiceIds[${index}]`;
    const item = demandOfSide(input, byId.get(id), path);
    if (isInvoice(item) && item.status === 'draft') {
      throw invalid({[path]: NOT_ISSUED});
    }
  });
  return items;
}

/** What a payment would settle, in order. The app's preview asks this too. */
async function itemsPaidBy(
  records: RecordReader,
  input: Omit<AccountPaymentInput, 'method'>,
): Promise<OpenItem[]> {
  if (input.keepAsCredit) {
    return [];
  }
  if (input.invoiceIds?.length) {
    return inSettlingOrder(await namedItems(records, input));
  }
  if (input.orderId) {
    const sale = await saleOf(records, input.contactId, input.orderId);
    return inSettlingOrder(sale.invoices);
  }
  return openItemsUpTo(records, input, input.amount);
}

async function creditToRefund(
  records: RecordReader,
  input: AccountPaymentInput,
  orderId: string | undefined,
): Promise<AccountEntry[]> {
  if (input.sourceId) {
    const [source] = await records.get('accountEntries', [input.sourceId]);
    return [demandOfSide(input, source, 'sourceId')];
  }
  return orderId
    ? depositsOf(records, input.contactId, orderId)
    : freeCreditUpTo(records, input, input.amount);
}

function refuseUncovered(
  {workspace}: RuleContext,
  {amount, alreadyPaid}: AccountPaymentInput,
  sources: AccountEntry[],
): void {
  const openAmount = unappliedSum(sources);
  if (!alreadyPaid && exact(amount).gt(openAmount)) {
    const money = inEveryLanguage(language =>
      formatMoney(openAmount, workspace.currency, language),
    );
    const fault = {
      en: `Only ${money.en} of credit can be refunded`,
      tr: `Geri ödenebilecek tutar yalnızca ${money.tr}`,
    };
    throw new Refusal('OVERPAYMENT', fault, {openAmount}, {amount: fault});
  }
}

/** Books a payment, a deposit or a refund, for a role that the caller has checked. */
export async function bookAccountPayment(
  context: RuleContext,
  input: AccountPaymentInput,
): Promise<AccountEntry> {
  const {records} = context;
  const today = todayOf(context);
  const contact = await load(records, 'contacts', input.contactId, 'contactId');
  refuseUnlikelyDate(input.date, 'happened', today);
  refuseUnlikelyDate(input.dueDate ?? undefined, 'due', today, 'dueDate');
  if (input.orderId) {
    const [order] = await records.get('orders', [input.orderId]);
    demandOfSide(input, order, 'orderId');
  }
  const named = await namedItems(records, input);
  let orderId = input.orderId ?? undefined;
  if (contact.walkIn) {
    // It stands for many people, so what is left over stays with its sale.
    orderId ??= named.find(isInvoice)?.orderId;
    const isAimed = input.refund ? input.sourceId : named.length > 0;
    if (!orderId && !isAimed && !input.keepAsCredit && !input.alreadyPaid) {
      throw invalid({orderId: NEEDS_A_SALE});
    }
  }
  const fields = {...input, orderId, date: input.date ?? today};
  let entry: AccountEntry;
  if (input.refund) {
    const sources = await creditToRefund(records, input, orderId);
    refuseUncovered(context, input, sources);
    entry = await insertEntry(context, {...fields, type: 'refund'});
    settle(context, sources, [entry]);
  } else {
    entry = await insertEntry(context, {...fields, type: 'payment'});
    settle(context, [entry], await itemsPaidBy(records, input));
  }
  return load(records, 'accountEntries', entry.id);
}

export function demandSide(
  {actor}: RuleContext,
  {kind}: Pick<AccountSide, 'kind'>,
): void {
  demand(actor.role, ORDER_KIND_RULES[kind].invoicePermission);
}

export const recordAccountPayment = defineCommand({
  summary:
    'Record money on a contact’s account: a payment, a deposit for an order, or a refund of credit',
  method: 'POST',
  path: '/account-payments',
  collection: 'accountEntries',
  permissions: INVOICE_PERMISSIONS,
  schema: paymentSchema,
  async run(context, input): Promise<AccountEntry> {
    demandSide(context, input);
    const {refund = input.type === 'refund'} = input;
    return bookAccountPayment(context, {...input, refund});
  },
  pin: (input, {id, date}) => ({...input, id, date}),
  queue: {
    title: {en: 'Account payment', tr: 'Cari hesap ödemesi'},
    effect: 'addition',
    shows: ['amount'],
    booksMoney: true,
    remedies({code, fields = {}}, {refund}) {
      const lostItsAim = Object.keys(fields).some(path =>
        /^(orderId|invoiceIds|sourceId)/.test(path),
      );
      const unaimed = lostItsAim && {
        orderId: undefined,
        invoiceIds: undefined,
        sourceId: undefined,
      };
      if (refund && (unaimed || code === 'OVERPAYMENT')) {
        return [
          {
            title: RECORD_AS_PAID_OUT,
            corrections: {...unaimed, alreadyPaid: true},
          },
        ];
      }
      return unaimed
        ? [
            {
              title: KEEP_ON_ACCOUNT,
              corrections: {...unaimed, keepAsCredit: true},
            },
          ]
        : [];
    },
  },
});

export const voidAccountPayment = defineCommand({
  summary: 'Void a payment or refund, which reopens what it settled',
  method: 'DELETE',
  path: '/account-payments/:id',
  collection: 'accountEntries',
  permissions: INVOICE_PERMISSIONS,
  schema: field.shape(actionFields),
  async run(context, {id, baseVersion}): Promise<AccountEntry> {
    const entry = await loadAccountPayment(context.records, id);
    demandSide(context, entry);
    expectVersion(entry, baseVersion);
    if (entry.voidedAt) {
      throw wrongState(ALREADY_VOIDED);
    }
    refusePartOfPayout(entry);
    return voidEntry(context, entry);
  },
  queue: {
    title: {en: 'Voided account payment', tr: 'Cari hesap ödemesi iptali'},
    effect: 'addition',
    isDone: (_, entry: AccountEntry) => entry.voidedAt !== null,
  },
});

/** A payment or refund; no other entry goes by that name. */
export async function loadAccountPayment(
  records: RecordReader,
  id: string,
): Promise<AccountEntry> {
  const entry = await load(records, 'accountEntries', id);
  if (!isMoney(entry)) {
    throw notFound();
  }
  return entry;
}
