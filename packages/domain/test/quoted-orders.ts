import {entryFigures, PLAIN_TERMS, toCents, toEntryLine} from '../src';

export const WITH_VAT = {...PLAIN_TERMS, pricesIncludeVat: true};
export const goods = (id, qty, unitPrice, vatRate = 20, discountPct = 0) => ({
  id,
  type: 'goods',
  variantId: id,
  ...{qty, unitPrice, vatRate, discountPct},
});
export const shipping = {
  ...goods('shipping', '1', '40.00'),
  type: 'service',
  variantId: null,
  description: 'Shipping',
};
export const BASKET = [
  goods('a', '3', '100.00'),
  goods('b', '1', '50.00', 10),
  shipping,
];
export const entryOf = (lines, terms = PLAIN_TERMS) => ({
  ...terms,
  contactId: 'c',
  date: '2027-01-06',
  note: '',
  lines: lines.map(toEntryLine),
});
export const figuresOf = (entry, costs = {}) =>
  entryFigures(entry, 'sales', id => ({
    product: {purchasePrice: costs[id] ?? null},
    variant: {averageCost: null},
  }));
export const totalOf = entry => figuresOf(entry).totals.grandTotal;
export const sum = amounts =>
  amounts.reduce((all, each) => all + toCents(each), 0);
