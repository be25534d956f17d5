// Yup pieces for the marketplaces' bodies, which carry many more fields than we read.
import {field, FIGURE_LIMIT} from '@erp/domain';
import {attempt} from 'es-toolkit';
import * as yup from 'yup';
import type {BadOrder, Reading} from './client';

const UNPRINTABLE = /[\p{Cc}\p{Cs}\ufffe\uffff\s]+/gu;
const MASKED = /^[* ]*$/;

/** One line of text; null when it is absent, blank or masked with stars. */
export function text(
  limit = field.NAME_LENGTH,
): yup.StringSchema<string | null | undefined, yup.AnyObject, null, 'd'> {
  return yup
    .string()
    .transform((value: unknown) => {
      if (typeof value !== 'string') {
        return value;
      }
      const line = value.slice(0, limit).replace(UNPRINTABLE, ' ').trim();
      return MASKED.test(line) ? null : line;
    })
    .nullable()
    .default(null);
}

export const address = (): ReturnType<typeof text> => text(field.NOTE_LENGTH);

export const money = (): yup.NumberSchema<number> =>
  yup.number().required().min(0).lessThan(Number(FIGURE_LIMIT));

export const count = (): yup.NumberSchema<number> =>
  money().integer().positive();

export const percent = (): yup.NumberSchema<number> => money().max(100);

/** A list whose items are read one by one, so that a bad one spoils no other. */
export const items = (): yup.ArraySchema<unknown[], yup.AnyObject> =>
  yup.array().required();

export function orderNumberIn(body: unknown): string {
  return String((body as {orderNumber?: unknown} | null)?.orderNumber ?? '?');
}

export function badField(label: string, path: string): BadOrder {
  const fault = {
    en: `its field “${path}” is missing or not understood`,
    tr: `“${path}” alanı eksik ya da anlaşılamadı`,
  };
  return {label, fault};
}

export function unknownStatus(
  label: string,
  externalId: string,
  status: string,
): BadOrder {
  const fault = {
    en: `its status “${status}” is not understood`,
    tr: `“${status}” durumu anlaşılamadı`,
  };
  return {label, fault, unknown: {externalId, status}};
}

/** Those of the bodies that can be read, for a list in which a bad one is simply of no use. */
export function readable<Item>(
  schema: yup.Schema<Item>,
  bodies: unknown,
): Item[] {
  return (Array.isArray(bodies) ? bodies : []).flatMap(body => {
    const [error, item] = attempt(() => schema.validateSync(body));
    return error ? [] : [item as Item];
  });
}

/** The reading, or the field that spoiled it. */
export function readOrder<Read = Reading>(
  label: string,
  read: () => Read,
): Read | BadOrder {
  try {
    return read();
  } catch (error) {
    if (!yup.ValidationError.isError(error)) {
      throw error;
    }
    return badField(label, error.path ?? '');
  }
}
