// Wholesalers quote discounts one after another: 10+5 takes 5% off what 10% has left.
import type Big from 'big.js';
import {
  field,
  fieldErrorsOf,
  fieldMessages,
  HUNDRED,
  percentOf,
  PLACES,
  type Wording,
} from '../core';

const MOST_STEPS = 10;
const stepSchema = field.shape({step: field.percent().required()});

export type ReadDiscount =
  | {fault: Wording}
  | {
      fault?: undefined;
      exactly: Big;
      /** As a line stores it, to two decimals. */
      percent: number;
    };

export function isChained(text: string): boolean {
  return text.includes('+');
}

/** Reads a percentage or a chain of them. Empty is none, and `10+` is on its way from 10. */
export function readDiscount(text: string): ReadDiscount {
  const steps = isChained(text)
    ? text
        .replace(/[\s+.,]+$/, '')
        .replace(/,/g, '.')
        .split('+')
    : [text || '0'];
  const fault =
    steps.length > MOST_STEPS
      ? fieldMessages.notNumber
      : steps.map(step => fieldErrorsOf(stepSchema, {step}).step).find(Boolean);
  if (fault) {
    return {fault};
  }
  const exactly = HUNDRED.minus(
    steps.reduce(
      (left, step) => percentOf(left, HUNDRED.minus(step.trim())),
      HUNDRED,
    ),
  );
  return {exactly, percent: exactly.round(PLACES.percent).toNumber()};
}
