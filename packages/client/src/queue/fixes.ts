import {
  contentOf,
  FIELDS,
  withEdit,
  type Content,
  type RecordReader,
} from '@erp/domain';
import {isEqual, union} from 'es-toolkit';
import {
  isEdit,
  queueingOf,
  type Payload,
  type PendingChange,
} from './pending-change';

/** A field that a refusal blames, which the user corrects or sends the rest without. */
export interface Fix {
  path: string;
  field: string;
  /** The line or variant that it is in. */
  part?: Content;
  /** The corrections that leave it out, where it cannot be typed or picked anew. */
  without?: Payload;
}

const PATH = /^(\w+)(?:\[(\d+)\]\.(\w+))?/;

function fixAt(
  {command, entity, payload, base}: PendingChange,
  path: string,
): Fix[] {
  const [, name = '', at, field = name] = PATH.exec(path) ?? [];
  const seen = base && isEdit(command) ? contentOf(entity, base) : null;
  const parts = (at ? payload[name] : []) as Content[] | undefined;
  const part = parts?.[Number(at)];
  const value = (at ? part : payload)?.[field];
  if (
    value !== undefined &&
    (FIELDS[field]?.holds || FIELDS[field]?.refersTo === 'contacts')
  ) {
    return [{path, field, part}];
  }
  if (!parts || !part) {
    return seen && payload[name] !== undefined
      ? [{path, field: name, without: {[name]: undefined}}]
      : [];
  }
  const was = (seen?.[name] as Content[] | undefined)?.find(
    ({id}) => id === part.id,
  );
  if (was && isEqual(withEdit(was, part), was)) {
    return [];
  }
  const rest = parts.flatMap(each => (each === part ? (was ?? []) : each));
  return [{path, field, part, without: {[name]: rest}}];
}

export async function fixesFor(
  records: RecordReader,
  change: PendingChange,
): Promise<Fix[]> {
  const {command, payload, refusal} = change;
  const blamed =
    refusal && (await queueingOf(command).blames?.(refusal, payload, records));
  const paths = union(Object.keys(refusal?.fields ?? {}), blamed ?? []);
  const fixes = paths.flatMap(path => fixAt(change, path));
  // Where only parts that I left alone are blamed, my change to their list is at fault.
  const list = PATH.exec(paths[0] ?? '')?.[1];
  return fixes.length === 0 && list ? fixAt(change, list) : fixes;
}
