// A form may be saved after a colleague's edit has arrived. Telling what its
// user changed takes the version that the form was opened on.
import {
  isSubjectCollection,
  loadSubject,
  type Change,
  type RecordReader,
  type Subject,
} from '@erp/domain';
import {plain} from '../database/kysely';
import type {Reader} from '../database/query';
import type {Statement} from '../platform';

const MOST_PER_WRITE = 50;
const MOST_KEPT = 300;

export function keepVersion(subject: Subject): Statement[] {
  return [
    {
      sql: 'insert into replaced_versions (id, version, data) values (?, ?, ?)',
      parameters: [subject.id, subject.version, JSON.stringify(subject)],
    },
    plain(`delete from replaced_versions
      where position <= (select max(position) from replaced_versions) - ${MOST_KEPT}`),
  ];
}

/** `view` must not hold the changes yet. */
export async function keepReplacedVersions(
  view: RecordReader,
  changes: Change[],
): Promise<Statement[]> {
  const statements: Statement[][] = [];
  for (const {collection, id, before, record} of changes) {
    const replaced =
      statements.length < MOST_PER_WRITE &&
      isSubjectCollection(collection) &&
      before &&
      record &&
      (before as Subject).version !== (record as Subject).version &&
      (await loadSubject(view, collection, id));
    if (replaced) {
      statements.push(keepVersion(replaced));
    }
  }
  return statements.flat();
}

export async function replacedVersion(
  {db}: Reader,
  id: string,
  version: number,
): Promise<Subject | null> {
  const row = await db
    .selectFrom('replaced_versions')
    .select('data')
    .where('id', '=', id)
    .where('version', '=', version)
    .orderBy('position', 'desc')
    .executeTakeFirst();
  return row ? (JSON.parse(row.data) as Subject) : null;
}
