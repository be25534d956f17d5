import type {AnyObjectSchema} from 'yup';

/** The names of the fields that a command takes. */
export function fieldsOf(command: {schema: object}): string[] {
  return Object.keys((command.schema as AnyObjectSchema).fields);
}
