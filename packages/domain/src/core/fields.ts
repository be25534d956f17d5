// The Yup building blocks of every schema.
import type Big from 'big.js';
import {isPlainObject, pick} from 'es-toolkit';
import * as yup from 'yup';
import {isCalendarDate, readInstant} from './dates';
import {
  exact,
  FIGURE_LIMIT,
  PLACES,
  placesOf,
  toAmount,
  toPrice,
  toQuantity,
  TOTAL_LIMIT,
  ZERO,
  type Decimal,
} from './decimal';
import {fieldMessages as says} from './field-messages';
import {SparseObject} from './sparse-object';
import type {Wording} from './wording';

yup.setLocale({
  mixed: {
    required: says.required,
    defined: says.required,
    notNull: says.empty,
    notType: says.wrongType,
    oneOf: ({values}) => says.oneOf(values),
  },
});

export const NAME_LENGTH = 200;
export const NOTE_LENGTH = 2000;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const PLAIN_DECIMAL = /^-?\d{1,30}(\.\d{1,30})?$/;
const UNPRINTABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}\ufffe\uffff]/u;

type Text = yup.StringSchema<string | undefined>;
type Figure = yup.NumberSchema<number | undefined>;
type Check<Value> = (value: Value) => Wording | false;

/** Turns a function that names a value's fault into a Yup test. */
export function check<Value>(faultOf: Check<Value>): yup.TestConfig {
  return {
    name: 'check',
    skipAbsent: true,
    test: (value, context) => {
      const fault = faultOf(value as Value);
      return !fault || context.createError({message: fault});
    },
  };
}

/**
 * Replaces Yup's own cast, which is too willing ("1 2" becomes 12, true becomes
 * "true") and turns whatever it is given into text, however deep. Only strings
 * are cleaned; any other value meets the type check as it came.
 */
function casting<Field extends yup.Schema>(
  fresh: Field,
  clean: (typed: string) => unknown,
): Field {
  fresh.transforms = [
    (value: unknown) => (typeof value === 'string' ? clean(value) : value),
  ];
  return fresh;
}

function stringFrom(clean: (typed: string) => string | null): Text {
  return casting(yup.string(), clean).typeError(says.notText);
}

export function textFault(value: string, limit: number): Wording | false {
  return value.length > limit
    ? says.tooLong(limit)
    : UNPRINTABLE.test(value) && says.controlCharacter;
}

/** Trimmed text. Blank is null, so only a nullable field may be left blank. */
export function text(limit = NAME_LENGTH, faultOf?: Check<string>): Text {
  return stringFrom(typed => typed.trim() || null)
    .meta({jsonSchema: {maxLength: limit}})
    .test(
      check<string>(
        value => textFault(value, limit) || (faultOf?.(value) ?? false),
      ),
    );
}

/** Text that is taken exactly as typed, such as a password. */
export function secret(limit: number): Text {
  return stringFrom(typed => typed).test(
    check<string>(value => textFault(value, limit)),
  );
}

export function isId(value: string): boolean {
  return UUID.test(value);
}

export function id(): Text {
  return stringFrom(typed => typed.toLowerCase() || null)
    .meta({jsonSchema: {format: 'uuid'}})
    .test(check<string>(value => !isId(value) && says.notId));
}

/** A transform for text whose letter case carries no meaning. */
export function inCase(
  change: 'toLowerCase' | 'toUpperCase',
): (value: unknown) => unknown {
  return value => (typeof value === 'string' ? value[change]() : value);
}

export function email(): Text {
  return text(254).email(says.notEmail);
}

export function date(): Text {
  return text(30, value => !isCalendarDate(value) && says.notDate).meta({
    jsonSchema: {format: 'date'},
  });
}

/** A moment with its zone, which is turned into UTC so that moments compare as text. */
export function instant(): Text {
  return stringFrom(typed => readInstant(typed) ?? typed)
    .meta({jsonSchema: {format: 'date-time'}})
    .test(check<string>(value => !readInstant(value) && says.notInstant));
}

export function taxNumber(): Text {
  return text(30, value => !/^\d{10,11}$/.test(value) && says.notTaxNumber);
}

export function choice<Value extends string>(
  values: readonly Value[],
): yup.StringSchema<Value | undefined> {
  return stringFrom(typed => typed).oneOf(values);
}

export function flag(): yup.BooleanSchema<boolean | undefined> {
  return casting(yup.boolean(), typed => typed);
}

/** A flag in a query string, where it is text: true, false, 1 or 0. */
export function queryFlag(): yup.BooleanSchema<boolean | undefined> {
  return yup
    .boolean()
    .transform((value: unknown) => (value === '' ? undefined : value));
}

function decimal(
  places: number,
  limit: Decimal,
  write: (value: Big) => Decimal,
  faultOf: Check<Big>,
): Text {
  const tooLarge = exact(limit);
  const normalized = (given: string): string | null => {
    const typed = given.trim();
    const value = PLAIN_DECIMAL.test(typed) && exact(typed);
    return value && placesOf(value) <= places ? write(value) : typed || null;
  };
  return stringFrom(normalized)
    .typeError(says.notNumber)
    .meta({jsonSchema: {type: ['string', 'number']}})
    .transform((value: unknown) =>
      typeof value === 'number' ? normalized(String(value)) : value,
    )
    .test(
      check<string>(typed => {
        if (!PLAIN_DECIMAL.test(typed)) {
          return says.notNumber;
        }
        const value = exact(typed);
        return (
          faultOf(value) ||
          (placesOf(value) > places && says.tooManyPlaces(places)) ||
          (value.abs().gte(tooLarge) && says.tooLarge(limit))
        );
      }),
    );
}

const aboveZero: Check<Big> = value => value.lte(ZERO) && says.notPositive;
const notNegative: Check<Big> = value => value.lt(ZERO) && says.negative;

export function price(): Text {
  return decimal(PLACES.price, FIGURE_LIMIT, toPrice, notNegative);
}

export function amount(): Text {
  return decimal(PLACES.amount, TOTAL_LIMIT, toAmount, aboveZero);
}

export function amountOrZero(): Text {
  return decimal(PLACES.amount, TOTAL_LIMIT, toAmount, notNegative);
}

export function signedAmount(): Text {
  return decimal(PLACES.amount, TOTAL_LIMIT, toAmount, () => false);
}

export function quantity(faultOf = aboveZero): Text {
  return decimal(PLACES.quantity, FIGURE_LIMIT, toQuantity, faultOf);
}

export function stockLevel(): Text {
  return quantity(notNegative);
}

export function stockChange(): Text {
  return quantity(value => value.eq(ZERO) && says.zero);
}

function figure(least: number, most: number, faultOf: Check<number>): Figure {
  const read = (typed: string): unknown =>
    PLAIN_DECIMAL.test(typed) ? Number(typed) : typed || null;
  return casting(yup.number(), typed => read(typed.trim()))
    .typeError(says.notNumber)
    .meta({jsonSchema: {minimum: least, maximum: most}})
    .test(
      check<number>(value =>
        value < least || value > most
          ? says.between(least, most)
          : faultOf(value),
      ),
    );
}

export function percent(): Figure {
  return figure(
    0,
    100,
    value =>
      placesOf(exact(value)) > PLACES.percent &&
      says.tooManyPlaces(PLACES.percent),
  );
}

export function wholeNumber(least: number, most: number): Figure {
  return figure(
    least,
    most,
    value => !Number.isInteger(value) && says.notWhole,
  );
}

export function version(): Figure {
  return wholeNumber(0, Number.MAX_SAFE_INTEGER);
}

/** An overlong list is refused before any of its items is looked at. */
export function list<Item>(
  item: yup.ISchema<Item>,
  limit: number,
): yup.ArraySchema<Item[] | undefined, yup.AnyObject> {
  return yup
    .array(item)
    .typeError(says.notList(limit))
    .meta({jsonSchema: {maxItems: limit}})
    .transform((value: unknown) =>
      Array.isArray(value) && value.length > limit ? false : value,
    );
}

/** An object that keeps only the given fields. */
export function shape<Fields extends yup.ObjectShape>(
  fields: Fields,
): ReturnType<typeof yup.object<yup.AnyObject, Fields>> {
  const schema = new SparseObject(fields).transform((value: unknown, _, own) =>
    isPlainObject(value) ? pick(value, Object.keys(own.fields)) : value,
  );
  return schema as never;
}
