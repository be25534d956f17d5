import JsBarcode from 'jsbarcode';
import type {CanvasRect} from 'pdfmake/interfaces';

/** A label printer of 203 dpi draws bars evenly only in whole dots. */
export const DOT = 72 / 203;
/** The blank that a scanner needs on each side, in narrow bars. */
export const QUIET_BARS = 11;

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
  return (retail && encode(code, retail)) || code128Of(code);
}

export function code128Of(code: string): string {
  return encode(code, 'CODE128');
}

/** `narrowest` is the width of one stripe. */
export function stripes(
  bars: string,
  narrowest: number,
  height: number,
): CanvasRect[] {
  return [...bars.matchAll(/1+/g)].map(({0: run, index}) => ({
    type: 'rect',
    x: index * narrowest,
    y: 0,
    w: run.length * narrowest,
    h: height,
    color: 'black',
  }));
}
