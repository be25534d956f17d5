import {
  exportHeader,
  exportRows,
  field,
  sortKey,
  templateRows,
  withVariants,
  type ExportCell,
  type ProductWithVariants,
} from '@erp/domain';
import {chunk, keyBy} from 'es-toolkit';
import {
  download,
  liveInOrder,
  memberRoute,
  TABLE_FILE,
  TABLE_FORMATS,
  type Db,
  type MemberCall,
  type Platform,
  type Route,
} from '../../platform';
import {idsByBytes} from './product-sizes';

/** With thousands of option values, a product alone can be megabytes. */
const PRODUCTS_PER_READ = 20;
export const ROWS_PER_BATCH = 250;

/** By name, as many products at a time as are safe to hold. */
export async function* liveCatalogue(
  reader: Db,
  call: MemberCall<unknown>,
): AsyncGenerator<ProductWithVariants[]> {
  const {workspaceId, records} = call;
  const live = await liveInOrder(
    reader,
    call,
    'products',
    ({name, sku}) => [sortKey(name), sku].join(' '),
    PRODUCTS_PER_READ,
  );
  for await (const ids of idsByBytes(reader, workspaceId, live)) {
    const products = keyBy(
      await withVariants(records, await records.get('products', ids)),
      product => product.id,
    );
    yield ids.flatMap(id => products[id] ?? []);
  }
}

async function* catalogueRows(
  reader: Db,
  call: MemberCall<unknown>,
): AsyncGenerator<ExportCell[][]> {
  for await (const products of liveCatalogue(reader, call)) {
    const rows = products.flatMap(product =>
      exportRows(product, call.language),
    );
    yield* chunk(rows, ROWS_PER_BATCH);
  }
}

export function exportRoute(platform: Platform): Route {
  return memberRoute({
    method: 'GET',
    path: '/exports/products',
    summary:
      'The live catalogue as a file that imports back unchanged, or with `template` an example to fill in',
    schema: field.shape({
      format: field.choice(TABLE_FORMATS).default('csv'),
      template: field.queryFlag(),
    }),
    produces: 'application/octet-stream',
    handle(call) {
      const {input, language} = call;
      const {format, template} = input;
      const name = template
        ? {en: 'products-template', tr: 'urun-sablonu'}
        : {en: 'products', tr: 'urunler'};
      const content = TABLE_FILE[format]({
        header: exportHeader(language),
        batches: template
          ? [templateRows(language)]
          : catalogueRows(platform.database.reader, call),
        language,
      });
      return download(platform, call, {name: name[language], format, content});
    },
  });
}
