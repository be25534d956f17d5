import {mapValues} from 'es-toolkit';
import {
  balanceEffectOf,
  openingBalancesOf,
  openingFor,
  setOpeningBalance,
  updateContactAndOpening,
  type AccountEntry,
} from '../balances';
import {createContact, type Contact, type ContactType} from '../contacts';
import {
  exact,
  formatMoney,
  formatPercent,
  may,
  Refusal,
  sumOf,
  toAmount,
  WorkingSet,
  ZERO,
  type Decimal,
  type Language,
  type RuleContext,
  type Wording,
} from '../core';
import {
  ImportLog,
  type ImportChange,
  type ImportReport,
  type ReadSheet,
} from '../importing';
import {CONTACT_COLUMNS, CONTACT_DETAILS, CONTACT_TYPE_NAMES} from './columns';
import type {ContactLine} from './contact-lines';
import {matchContacts, type MatchedLine} from './match-contacts';

export interface ContactImportOptions {
  /** Of the new contacts whose rows name none. */
  type: ContactType;
  /** Such a contact is a supplier, not a customer, if its code is under account 320. */
  suppliersByCode: boolean;
  /** The file writes what we owe above 0, as a list of suppliers often does. */
  reverseBalances: boolean;
  language: Language;
  /** Awaited between contacts, so that the caller can let other work in. */
  pause: () => Promise<void>;
}

export interface ContactImportReport extends ImportReport {
  /** The sums of the file's balances, for checking their signs against the old books. */
  balances: {receivable: Decimal; payable: Decimal};
}

interface Account extends Contact {
  /** The opening one. */
  balance: Decimal;
}

const NEEDS_NAME: Wording = {
  en: 'No contact has this code or tax number, and a new one needs a name',
  tr: 'Bu kod ya da vergi numarasıyla bir cari yok; yeni cari için unvan gerekli',
};
const OWNERS_ONLY: Wording = {
  en: 'Only an owner can set opening balances and credit limits. Leave those columns out',
  tr: 'Açılış bakiyesini ve risk limitini yalnızca işletme sahibi girebilir. Bu sütunları aktarmayın',
};
/** 320 is Satıcılar in Türkiye's uniform chart of accounts. */
const SUPPLIER_CODE = /^320[.\s-]/;
const TAKEN_FOR_SUPPLIER: Wording = {
  en: 'Becomes a supplier, since its code starts with 320',
  tr: 'Kodu 320 ile başladığı için tedarikçi olarak eklenecek',
};
const STAYS_ARCHIVED: Wording = {
  en: 'This contact is archived, and stays so',
  tr: 'Bu cari arşivde ve arşivde kalacak',
};

export function openingSum(openings: AccountEntry[]): Decimal {
  return toAmount(sumOf(openings.map(balanceEffectOf)));
}

/** Makes the two sides' opening balances add up to this one. */
async function replaceOpening(
  context: RuleContext,
  {id, type}: Contact,
  balance: Decimal,
): Promise<void> {
  const openings = await openingBalancesOf(context.records, [id]);
  const wanted = openingFor(type, balance);
  for (const {kind} of openings.filter(each => each.kind !== wanted.kind)) {
    await setOpeningBalance.run(context, {id, kind, amount: toAmount(0)});
  }
  await setOpeningBalance.run(context, {id, ...wanted});
}

async function saveLine(
  context: RuleContext,
  {line: {row, balance, ...details}, existing, id}: MatchedLine & {id: string},
  defaultType: ContactType,
): Promise<{before?: Account; after: Account}> {
  const openings = await openingBalancesOf(context.records, [id]);
  const opening = openingSum(openings);
  const isNewBalance = balance !== undefined && balance !== opening;
  const isNewLimit =
    details.creditLimit && details.creditLimit !== existing?.creditLimit;
  if ((isNewBalance || isNewLimit) && !may(context.actor.role, 'administer')) {
    throw new Refusal('FORBIDDEN', OWNERS_ONLY);
  }
  const {name = existing?.name, type = defaultType} = details;
  if (!name) {
    throw new Refusal('INVALID', NEEDS_NAME);
  }
  const saved = await (existing
    ? updateContactAndOpening.run(context, {
        ...details,
        id,
        baseVersion: existing.version,
      })
    : createContact.run(context, {...details, id, name, type}));
  if (isNewBalance) {
    await replaceOpening(context, saved, balance);
  }
  return {
    before: existing && {...existing, balance: opening},
    after: {...saved, balance: balance ?? opening},
  };
}

/** Read off the contact before and after, so the preview cannot say less than is done. */
function listedChanges(
  row: number,
  accounts: [before: Account, after: Account],
  currency: string,
  language: Language,
): ImportChange[] {
  const [from, to] = accounts.map(account => ({
    ...account,
    type: CONTACT_TYPE_NAMES[account.type][language],
    paymentTermsDays: String(account.paymentTermsDays),
    discountPct:
      account.discountPct === null
        ? null
        : formatPercent(account.discountPct, language),
    creditLimit:
      account.creditLimit &&
      formatMoney(account.creditLimit, currency, language),
    balance: formatMoney(account.balance, currency, language),
  }));
  return [...CONTACT_DETAILS, 'balance' as const]
    .filter(name => from?.[name] !== to?.[name])
    .map(name => ({
      row,
      subject: accounts[0].name,
      field: CONTACT_COLUMNS.nameOf(name)[language],
      from: from?.[name] ?? null,
      to: to?.[name] ?? null,
    }));
}

const reversed = (line: ContactLine): ContactLine => ({
  ...line,
  balance: line.balance && toAmount(ZERO.minus(line.balance)),
});

/** Creates and updates contacts and their opening balances, by the same rules as the forms. */
export async function importContacts(
  context: RuleContext,
  sheet: ReadSheet<ContactLine>,
  {
    type,
    suppliersByCode,
    reverseBalances,
    language,
    pause,
  }: ContactImportOptions,
): Promise<ContactImportReport> {
  const {records, workspace} = context;
  const log = new ImportLog(sheet, language);
  const lines = reverseBalances ? sheet.lines.map(reversed) : sheet.lines;
  const matched = (await matchContacts(records, lines, log, pause)).map(
    each => ({...each, id: each.existing?.id ?? context.newId()}),
  );
  // Read for all rows at once, so that none needs a query of its own.
  const ids = matched.map(({id}) => id);
  await records.get('contacts', ids);
  await openingBalancesOf(records, ids);

  const sums = {receivable: ZERO, payable: ZERO};
  for (const each of matched) {
    await pause();
    const {row, balance = '0'} = each.line;
    const isSupplier =
      suppliersByCode &&
      type === 'customer' &&
      !(each.existing ?? each.line.type) &&
      SUPPLIER_CODE.test(each.line.code ?? '');
    const trial = {...context, records: new WorkingSet(records)};
    try {
      const {before, after} = await saveLine(
        trial,
        each,
        isSupplier ? 'supplier' : type,
      );
      const changes =
        before &&
        listedChanges(row, [before, after], workspace.currency, language);
      if (changes?.length === 0) {
        log.count('unchanged');
      } else {
        log.count(changes ? 'updated' : 'created', changes);
        records.apply(trial.records.changes());
      }
      if (isSupplier) {
        log.note(row, TAKEN_FOR_SUPPLIER);
      }
      if (after.archived) {
        log.note(row, STAYS_ARCHIVED);
      }
      const side = balance.startsWith('-') ? 'payable' : 'receivable';
      sums[side] = sums[side].plus(exact(balance).abs());
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      log.refuse(row, error.wording);
    }
  }
  return {...log.report(), balances: mapValues(sums, sum => toAmount(sum))};
}
