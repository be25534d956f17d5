import {randomUUID} from 'node:crypto';
import {
  field,
  fieldMessages,
  load,
  refuseUnagreedImport,
  WorkingSet,
  type ColumnMatch,
  type ColumnVocabulary,
  type DecimalMark,
  type ImportReport,
  type RuleContext,
} from '@erp/domain';
import {attempt} from 'es-toolkit';
import type {MemberCall, Platform} from '../../platform';
import type {SheetFiles} from './sheet-files';
import type {SheetKind, SheetOf} from './sheet-tasks';

const LONGEST_MATCH = 10_000;

const toMatch = (columns: string): ColumnMatch =>
  columns.split(',').map(name => name || null);

interface ImportInput {
  dryRun?: boolean;
  skipInvalid?: boolean;
  fingerprint?: string;
  encoding?: string | null;
  decimalMark?: DecimalMark;
  columns?: string;
}

const COMMON_FIELDS = {
  dryRun: field.queryFlag(),
  skipInvalid: field.queryFlag(),
  fingerprint: field.text(),
  encoding: field
    .text(
      field.NAME_LENGTH,
      name =>
        attempt(() => new TextDecoder(name))[0] !== null && {
          en: 'Must be an encoding, such as windows-1254',
          tr: 'windows-1254 gibi bir kodlama olmalı',
        },
    )
    .nullable(),
  decimalMark: field.choice(['.', ','] as const),
};

export function importFields({
  fields,
}: ColumnVocabulary): typeof COMMON_FIELDS & {
  columns: ReturnType<typeof field.text>;
} {
  return {
    ...COMMON_FIELDS,
    /** Each column's field in order, with commas between; empty skips a column. */
    columns: field.text(
      LONGEST_MATCH,
      columns =>
        toMatch(columns).some(name => name && !fields.includes(name)) &&
        fieldMessages.oneOf(fields.join(', ')),
    ),
  };
}

type Importer = <Kind extends SheetKind>(
  kind: Kind,
  call: MemberCall<ImportInput>,
  rule: (context: RuleContext, sheet: SheetOf<Kind>) => Promise<ImportReport>,
) => Promise<ImportReport>;

/** A function that reads a call's file and runs a rule on it, dry or for good. */
export function importer({clock}: Platform, files: SheetFiles): Importer {
  return async (kind, call, rule) => {
    const {input, request, language, actor, workspaceId, records} = call;
    const workspace = await load(records, 'workspaces', workspaceId);
    const sheet = await files.read(
      {
        kind,
        file: (request.body as Buffer | undefined) ?? new Uint8Array(),
        encoding: input.encoding ?? 'utf-8',
        currency: workspace.currency,
        decimalMark: input.decimalMark,
        match: input.columns ? toMatch(input.columns) : undefined,
      },
      language,
    );
    const apply = async (context: RuleContext): Promise<ImportReport> => {
      const report = await rule(context, sheet);
      refuseUnagreedImport(report, input);
      return report;
    };
    // A file that is known to fail is tried without the lock, like a dry run.
    const mayWrite =
      !input.dryRun && (input.skipInvalid || sheet.errors.length === 0);
    return mayWrite
      ? call.write(apply, {lengthy: true})
      : apply({
          records: new WorkingSet(records),
          workspace,
          actor,
          now: clock().toISOString(),
          newId: randomUUID,
          nextCount: () => null,
        });
  };
}
