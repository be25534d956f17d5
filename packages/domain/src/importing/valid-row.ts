import type {Schema} from 'yup';
import {Refusal, validate, type Wording} from '../core';

/** A row's values as the schema cleans them. If it refuses any, each is blamed and named. */
export function validRow<Values>(
  schema: Schema<Values>,
  values: object,
  blame: (field: string, fault: Wording) => void,
): {clean?: Values; badFields: string[]} {
  try {
    return {clean: validate(schema, values), badFields: []};
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    Object.entries(error.fields ?? {}).forEach(entry => blame(...entry));
    return {badFields: Object.keys(error.fields ?? {})};
  }
}
