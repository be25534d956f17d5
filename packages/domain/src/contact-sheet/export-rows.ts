import type {Contact} from '../contacts';
import type {Decimal, Language, Wording} from '../core';
import {figureCell, percentCell, type ExportCell} from '../importing';
import {CONTACT_COLUMNS, CONTACT_DETAILS, CONTACT_TYPE_NAMES} from './columns';

/** Beside the opening balance, an import leaves this column out unless its user chooses it. */
const CURRENT_BALANCE: Wording = {en: 'Current balance', tr: 'Güncel Bakiye'};

export function contactHeader(language: Language): string[] {
  return [
    ...[...CONTACT_DETAILS, 'balance' as const].map(
      name => CONTACT_COLUMNS.nameOf(name)[language],
    ),
    CURRENT_BALANCE[language],
  ];
}

export function contactRow(
  contact: Partial<Contact> & Pick<Contact, 'type'>,
  balances: Decimal[],
  language: Language,
): ExportCell[] {
  const cells = {
    ...contact,
    type: CONTACT_TYPE_NAMES[contact.type][language],
    paymentTermsDays: figureCell(contact.paymentTermsDays ?? null),
    discountPct: percentCell(contact.discountPct ?? null),
    creditLimit: figureCell(contact.creditLimit ?? null),
  };
  return [
    ...CONTACT_DETAILS.map(name => cells[name] ?? null),
    ...balances.map(figureCell),
  ];
}

/** Shows how to fill it in: a customer who owes us, and a supplier whom we owe. */
export function contactTemplate(language: Language): {
  header: string[];
  rows: ExportCell[][];
} {
  const [customer, supplier] = {
    en: ['Example customer', 'Example supplier'],
    tr: ['Örnek müşteri', 'Örnek tedarikçi'],
  }[language];
  return {
    header: contactHeader(language).slice(0, -1),
    rows: [
      contactRow(
        {
          type: 'customer',
          code: '120.01',
          name: customer,
          city: 'İzmir',
          paymentTermsDays: 30,
        },
        ['1250.50'],
        language,
      ),
      contactRow(
        {type: 'supplier', code: '320.01', name: supplier, city: 'Bursa'},
        ['-800.00'],
        language,
      ),
    ],
  };
}
