import {ValidationError, type Schema} from 'yup';
import {invalid, Refusal, type FieldErrors} from './refusal';
import type {Wording} from './wording';

/** The cleaned input, or an INVALID refusal that names each bad field. */
export function validate<Value>(schema: Schema<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input, {
      abortEarly: false,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const fields: FieldErrors = {};
    for (const fault of error.inner) {
      // Our schemas give Yup a Wording wherever its types expect a string.
      fields[fault.path || 'body'] ??= fault.errors[0] as unknown as Wording;
    }
    throw invalid(fields, input);
  }
}

/** Each bad field's message by its path; empty when the input is good. */
export function fieldErrorsOf(schema: Schema, input: unknown): FieldErrors {
  try {
    validate(schema, input);
    return {};
  } catch (error) {
    if (error instanceof Refusal && error.fields) {
      return error.fields;
    }
    throw error;
  }
}
