// A comma parts an option's values, and in Turkish it is the decimal mark too.
import type {Wording} from '../../core';

const ONE_DECIMAL = /^[^,]*(\d,(\d|[27]5)|\b0,33)(?!\d)[^,]*,?$/;
const SPACED_NUMBERS = /^(?=.*,)\d+(,\d+)?( +\d+(,\d+)?)+$/;
const FRACTION = /^(5|[27]5|33)(?![\d.])/;
/** Could be 4 and 5 as well as four and a half. */
const SMALL_HALF = /(?:^|,)([1-5]),5(?![\d.])/;

const partsOf = (text: string): string[] =>
  text
    .split(/[;\t\r\n]|,\s/)
    .map(part => part.trim())
    .flatMap(part => (SPACED_NUMBERS.test(part) ? part.split(/ +/) : part));

/** Sizes are listed upwards, so the 5 of "37,5,38" is no size of its own. */
function splitAtCommas(part: string): string[] {
  const values: string[] = [];
  for (const piece of part.split(',')) {
    const whole = Number(/^\D*(\d+)$/.exec(values.at(-1) ?? '')?.[1]);
    const fraction = Number(FRACTION.exec(piece)?.[0]);
    const isFraction = fraction < whole || (whole === 0 && fraction > 0);
    values.push(isFraction ? `${values.pop()},${piece}` : piece);
  }
  return values;
}

/** The values in a typed or pasted text, such as "S, M, L" or "37,37,5,38". */
export function splitValues(text: string): string[] {
  return partsOf(text)
    .flatMap(part =>
      ONE_DECIMAL.test(part) ? part.replace(/,$/, '') : splitAtCommas(part),
    )
    .map(value => value.trim())
    .filter(Boolean);
}

/** Names a comma that could be read either way. */
export function unclearCommaFault(text: string): Wording | false {
  const [whole] = partsOf(text)
    .filter(part => !ONE_DECIMAL.test(part))
    .flatMap(part => SMALL_HALF.exec(part)?.[1] ?? []);
  return (
    whole !== undefined && {
      en: `Is ${whole},5 one value or two? Put a space after each comma between values`,
      tr: `${whole},5 tek değer mi, iki değer mi? Değerleri ayıran her virgülden sonra boşluk bırakın`,
    }
  );
}
