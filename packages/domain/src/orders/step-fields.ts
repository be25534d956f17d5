import {actionFields, field} from '../core';
import {MOST_LINES} from './order';

export const overrideFields = {
  override: field.flag(),
  acceptedShortages: field.list(
    field.shape({
      variantId: field.id().required(),
      qty: field.quantity().required(),
    }),
    MOST_LINES,
  ),
};

/** Every step takes the same fields, so that a client can treat them alike. */
export const stepFields = {
  ...actionFields,
  ...overrideFields,
  at: field.instant(),
};
