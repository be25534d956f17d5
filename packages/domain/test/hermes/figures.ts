import {
  computeTotals,
  formatMoney,
  readTypedNumber,
  searchKey,
  sortKey,
} from '../../src';

/** What the rules make of the cases, on whichever engine runs this. */
export function figuresOf({orders, names, typed}) {
  return {
    totals: orders.map(({lines, terms}) => {
      const totals = computeTotals(lines, terms);
      return {...totals, shown: formatMoney(totals.grandTotal, 'TRY', 'tr')};
    }),
    sorted: [...names].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1)),
    searchKeys: names.map(searchKey),
    numbers: typed.map(text => readTypedNumber(text, 'tr')?.value),
  };
}
