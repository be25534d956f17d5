// From a sheet's rows to clean lines, one for each contact.
import {pick} from 'es-toolkit';
import type {InferType} from 'yup';
import {contactFields} from '../contacts';
import {
  exact,
  field,
  searchKey,
  toQuantity,
  type Decimal,
  type Wording,
} from '../core';
import {
  currencyCheck,
  findTable,
  foreignHeaderFault,
  readCode,
  readSheet,
  validRow,
  type ReadRow,
  type ReadSheet,
  type SheetOptions,
  type SheetRow,
} from '../importing';
import {CONTACT_COLUMNS, CONTACT_DETAILS, type ContactField} from './columns';
import {
  readSide,
  readTaxNumber,
  readTerms,
  readType,
  withPlainSign,
} from './contact-cells';

const lineSchema = field.shape({
  ...pick(contactFields, CONTACT_DETAILS),
  /** Above 0 they owe us. */
  balance: field.signedAmount(),
});

/** A blank cell is left out. */
export interface ContactLine extends InferType<typeof lineSchema> {
  /** As a spreadsheet counts. */
  row: number;
}

const MONEY_FIELDS = {
  fields: ['balance', 'debit', 'credit', 'creditLimit'],
  name: {en: 'Amounts', tr: 'Tutarlar'},
};

const NO_KEY_COLUMN: Wording = {
  en: 'No column is named "Name", "Contact code" or "Tax number". Add a header row, or match the columns',
  tr: '"Unvan", "Cari Kodu" ya da "Vergi No" adlı bir sütun yok. Başlık satırı ekleyin ya da sütunları eşleştirin',
};
const NOT_THE_DIFFERENCE: Wording = {
  en: 'Is not the debit less the credit. Correct it, or leave out the columns that do not count',
  tr: 'Borç eksi alacağa eşit değil. Düzeltin ya da geçerli olmayan sütunları aktarmayın',
};
const SIGN_AGAINST_SIDE: Wording = {
  en: 'Is below 0, but marked as a debit',
  tr: 'Sıfırın altında ama borç olarak işaretli',
};

const TAKEN_FOR_FOOTER: Wording = {
  en: 'Left out as a total or a footer. If it is a contact, give it a code',
  tr: 'Toplam ya da dipnot sayılarak atlandı. Bir cariyse kod verin',
};

const FOOTER =
  /^((genel|ara|grand) )?(toplam(lar)?|totals?|sayfa|page|rapor tarihi)([^a-z]+(bakiye|tutar|balance|kayit|cari|of))?[^a-z]*$/;

/** A name is all that a contact needs, so a list's last lines would pass for one, with everyone's balance. */
function isFooter({
  name,
  code,
  taxNumber,
  phone,
}: ReadRow<ContactField>['values']): boolean {
  return (
    name !== undefined &&
    !(code || taxNumber || phone) &&
    (FOOTER.test(searchKey(name)) || !/[\p{L}\p{N}]/u.test(name))
  );
}

function balanceIn({
  values,
  blame,
}: ReadRow<ContactField>): Decimal | undefined {
  const {balance, side, debit, credit} = values;
  if (debit || credit) {
    const difference = exact(debit ?? 0).minus(exact(credit ?? 0).abs());
    // Beside these two, a balance is often written without its sign.
    if (balance && !difference.abs().eq(exact(balance).abs())) {
      blame('balance', NOT_THE_DIFFERENCE);
    }
    return toQuantity(difference);
  }
  if (balance?.startsWith('-') && side === 'debit') {
    blame('balance', SIGN_AGAINST_SIDE);
  }
  return balance && side === 'credit'
    ? toQuantity(exact(0).minus(exact(balance).abs()))
    : balance;
}

export function readContacts(
  rows: SheetRow[],
  options: SheetOptions,
): ReadSheet<ContactLine> {
  const found = findTable(rows, CONTACT_COLUMNS, 'code', options);
  const {match} = found;
  const body = found.body.map(({row, cells}) => ({
    row,
    cells: cells.map((cell, at) =>
      match[at] === 'balance' ? withPlainSign(cell) : cell,
    ),
  }));
  const table = {...found, body};
  const hasKey = (['name', 'code', 'taxNumber'] as const).some(key =>
    match.includes(key),
  );
  const currencyFaults = currencyCheck(table, MONEY_FIELDS);
  return readSheet<ContactField, ContactLine>(table, {
    headerFault: hasKey
      ? foreignHeaderFault(table, MONEY_FIELDS)
      : NO_KEY_COLUMN,
    cells: {
      code: readCode,
      type: readType,
      taxNumber: readTaxNumber,
      idNumber: readTaxNumber,
      phone: readCode,
      paymentTermsDays: readTerms,
      discountPct: 'percent',
      creditLimit: 'number',
      balance: 'number',
      side: readSide,
      debit: 'number',
      credit: 'number',
    },
    blanks: Object.fromEntries(CONTACT_COLUMNS.fields.map(name => [name, '-'])),
    lineOf(read) {
      const {row, cells, values, faults, blame} = read;
      if (Object.keys(values).length === 0 || faults.length > 0) {
        return null;
      }
      if (isFooter(values)) {
        return {skipped: TAKEN_FOR_FOOTER};
      }
      faults.push(...currencyFaults(cells));
      // A fault is named by the column that its value came from.
      const sources: Record<string, ContactField | undefined> = {
        taxNumber: values.taxNumber ? 'taxNumber' : 'idNumber',
        balance: (['balance', 'debit', 'credit'] as const).find(
          name => values[name],
        ),
      };
      const {clean} = validRow(
        lineSchema,
        {
          ...values,
          taxNumber: values.taxNumber ?? values.idNumber,
          balance: balanceIn(read),
        },
        (name, fault) => blame(sources[name] ?? name, fault),
      );
      return clean && faults.length === 0 ? {line: {...clean, row}} : null;
    },
  });
}
