import {searchKey} from '../core';

/**
 * By a part of the carrier's name; the first that fits counts. They are from Trendyol's
 * list of carriers, except Yurtiçi's and HepsiJet's, which other invoicing programs state.
 */
const TAX_NUMBERS: Array<[RegExp, string]> = [
  [/trendyol express/, '8590921777'],
  [/hepsi ?jet/, '2650701090'],
  [/\baras\b/, '0720039666'],
  [/\bmng\b|dhl ecommerce/, '6080712084'],
  [/^yurtici/, '9860008925'],
  [/\bptt\b/, '7320068060'],
  [/\bsurat\b/, '7870233582'],
  [/\bhoroz\b/, '4630097122'],
  [/kolay gelsin|sendeo/, '2910804196'],
  [/ceva tedarik|borusan/, '1800038254'],
  [/\bceva\b/, '8450298557'],
];

export function taxNumberOfCarrier(name: string | null): string | undefined {
  const key = searchKey(name ?? '');
  return TAX_NUMBERS.find(([pattern]) => pattern.test(key))?.[1];
}
