import JsBarcode from 'jsbarcode';

const RETAIL_FORMATS: Record<number, string> = {
  8: 'EAN8',
  12: 'UPC',
  13: 'EAN13',
};

/** Empty where the format cannot hold the code, as with a wrong check digit. */
function encode(code: string, format: string): string {
  const drawn: {encodings?: Array<{data: string}>} = {};
  JsBarcode(drawn, code, {format, flat: true, valid: () => {}});
  return drawn.encodings?.map(part => part.data).join('') ?? '';
}

/** A 1 or a 0 for each of the code's narrowest stripes. Empty for one with letters that no bars can hold. */
export function barsOf(code: string): string {
  if (!/^[ -~]+$/.test(code)) {
    return '';
  }
  const retail = RETAIL_FORMATS[code.length];
  return (retail && encode(code, retail)) || encode(code, 'CODE128');
}
