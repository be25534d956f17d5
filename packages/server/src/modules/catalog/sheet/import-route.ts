import {randomUUID} from 'node:crypto';
import {
  demand,
  field,
  fieldMessages,
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  importCatalogue,
  load,
  refuseBadRows,
  WorkingSet,
  type ColumnMatch,
  type ImportReport,
  type RuleContext,
} from '@erp/domain';
import {attempt} from 'es-toolkit';
import {
  memberRoute,
  takingTurns,
  type Platform,
  type Route,
} from '../../../platform';
import type {SheetFiles} from './sheet-files';

const LONGEST_MATCH = 10_000;

const toMatch = (columns: string): ColumnMatch =>
  columns.split(',').map(name => name || null) as ColumnMatch;

const importSchema = field.shape({
  dryRun: field.queryFlag(),
  skipInvalid: field.queryFlag(),
  setStock: field.queryFlag(),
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
  /** Each column's field in order, with commas between; empty skips a column. */
  columns: field.text(
    LONGEST_MATCH,
    columns =>
      toMatch(columns).some(name => name && !IMPORT_FIELDS.includes(name)) &&
      fieldMessages.oneOf(IMPORT_FIELDS.join(', ')),
  ),
});

export function importRoute({clock}: Platform, files: SheetFiles): Route {
  return memberRoute({
    method: 'POST',
    path: '/imports/products',
    summary:
      'Create and update products from a CSV or XLSX file, all or nothing unless `skipInvalid`',
    permissions: ['editProducts'],
    schema: importSchema,
    uploadLimit: IMPORT_LIMITS.bytes,
    async handle({
      input,
      request,
      language,
      actor,
      workspaceId,
      records,
      write,
    }) {
      const {setStock = false} = input;
      if (setStock) {
        demand(actor.role, 'adjustStock');
      }
      const workspace = await load(records, 'workspaces', workspaceId);
      const sheet = await files.read(
        {
          file: (request.body as Buffer | undefined) ?? new Uint8Array(),
          encoding: input.encoding ?? 'utf-8',
          currency: workspace.currency,
          decimalMark: input.decimalMark,
          match: input.columns ? toMatch(input.columns) : undefined,
        },
        language,
      );
      const apply = async (context: RuleContext): Promise<ImportReport> => {
        const options = {setStock, language, pause: takingTurns()};
        const report = await importCatalogue(context, sheet, options);
        if (!input.skipInvalid) {
          refuseBadRows(report);
        }
        return report;
      };
      // A file that is known to fail is tried without the lock, like a dry run.
      const mayWrite =
        !input.dryRun && (input.skipInvalid || sheet.errors.length === 0);
      return mayWrite
        ? write(apply, {lengthy: true})
        : apply({
            records: new WorkingSet(records),
            workspace,
            actor,
            now: clock().toISOString(),
            newId: randomUUID,
            nextCount: () => null,
          });
    },
  });
}
