import {
  exportHeader,
  exportRows,
  field,
  sortKey,
  templateRows,
  withVariants,
  type ExportCell,
} from '@erp/domain';
import {chunk, sortBy} from 'es-toolkit';
import {
  memberRoute,
  nameFile,
  takingTurns,
  type MemberCall,
  type Platform,
  type Route,
} from '../../../platform';
import type {SheetFiles} from './sheet-files';
import {FILE_FORMATS} from './sheet-tasks';

const PRODUCTS_PER_READ = 50;
const MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

async function catalogueRows(
  {database}: Platform,
  {workspaceId, records, language}: MemberCall<unknown>,
): Promise<ExportCell[][]> {
  const live = await database.reader
    .selectFrom('products')
    .select('id')
    .where('workspace_id', '=', workspaceId)
    .where('archived', '=', 0)
    .execute();
  const letOthersIn = takingTurns();
  const parts: Array<{key: string; rows: ExportCell[][]}> = [];
  for (const ids of chunk(
    live.map(row => row.id),
    PRODUCTS_PER_READ,
  )) {
    const products = await records.get('products', ids);
    for (const product of await withVariants(records, products)) {
      const key = `${sortKey(product.name)} ${product.sku}`;
      parts.push({key, rows: exportRows(product, language)});
    }
    await letOthersIn();
  }
  return sortBy(parts, ['key']).flatMap(part => part.rows);
}

export function exportRoute(platform: Platform, files: SheetFiles): Route {
  return memberRoute({
    method: 'GET',
    path: '/exports/products',
    summary:
      'The live catalogue as a file that imports back unchanged, or with `template` an example to fill in',
    schema: field.shape({
      format: field.choice(FILE_FORMATS).default('csv'),
      template: field.queryFlag(),
    }),
    produces: 'application/octet-stream',
    async handle(call) {
      const {input, language, reply} = call;
      const {format, template} = input;
      const body = template
        ? templateRows(language)
        : await catalogueRows(platform, call);
      const file = await files.write({
        rows: [exportHeader(language), ...body],
        format,
        language,
      });
      const name = template
        ? {en: 'products-template', tr: 'urun-sablonu'}
        : {en: 'products', tr: 'urunler'};
      nameFile(reply.type(MEDIA_TYPES[format]), `${name[language]}.${format}`);
      return file;
    },
  });
}
