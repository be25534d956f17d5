import {isPlainObject} from 'es-toolkit';
import {ArraySchema, ObjectSchema, type Schema} from 'yup';

/** Fields to pass over, at any depth. A list's items have those of the list itself. */
export interface FieldTree extends ReadonlyMap<string, FieldTree> {}

const MOST_NAMED = 20;
const LONGEST_NAME = 100;

/** The paths of the input's fields that the schema does not know, and so would drop. */
export function unknownFields(
  schema: Schema | undefined,
  input: unknown,
  ignored?: FieldTree,
): string[] {
  const paths: string[] = [];
  function visit(
    own: unknown,
    value: unknown,
    path: string,
    tree?: FieldTree,
  ): void {
    if (own instanceof ArraySchema && Array.isArray(value)) {
      value.forEach((item, index) =>
        visit(own.innerType, item, `${path}[${index}]`, tree),
      );
    } else if (own instanceof ObjectSchema && isPlainObject(value)) {
      const prefix = path && `${path}.`;
      for (const name in value) {
        const inner: unknown = value[name];
        if (!Object.hasOwn(own.fields, name)) {
          if (!tree?.has(name) && paths.length < MOST_NAMED) {
            paths.push(prefix + name.slice(0, LONGEST_NAME));
          }
        } else if (typeof inner === 'object') {
          const field = (own.fields[name] as Schema).resolve({parent: value});
          visit(field, inner, prefix + name, tree?.get(name));
        }
      }
    }
  }
  visit(schema ?? new ObjectSchema(), input, '', ignored);
  return paths;
}
