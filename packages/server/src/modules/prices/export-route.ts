import {
  field,
  load,
  priceRowsOf,
  priceSheetHeader,
  priceSheetRows,
  type ExportCell,
  type PriceList,
} from '@erp/domain';
import {chunk} from 'es-toolkit';
import {
  download,
  memberRoute,
  TABLE_FILE,
  TABLE_FORMATS,
  type Db,
  type MemberCall,
  type Platform,
  type Route,
} from '../../platform';
import {liveCatalogue, ROWS_PER_BATCH} from '../catalog';

async function* listRows(
  reader: Db,
  call: MemberCall<{all?: boolean}>,
  list: PriceList,
): AsyncGenerator<ExportCell[][]> {
  for await (const products of liveCatalogue(reader, call)) {
    const rows = await priceRowsOf(call.records, products, list.id);
    yield* chunk(
      priceSheetRows(list, rows, call.input.all ?? false),
      ROWS_PER_BATCH,
    );
  }
}

export function exportRoute(platform: Platform): Route {
  return memberRoute({
    method: 'GET',
    path: '/exports/price-lists/:id',
    summary:
      'A price list as a file that imports back unchanged; `all` adds the products that it does not price',
    schema: field.shape({
      id: field.id().required(),
      format: field.choice(TABLE_FORMATS).default('csv'),
      all: field.queryFlag(),
    }),
    produces: 'application/octet-stream',
    async handle(call) {
      const {input, records, language} = call;
      const {id, format} = input;
      const list = await load(records, 'priceLists', id);
      const content = TABLE_FILE[format]({
        header: priceSheetHeader(list, language),
        batches: listRows(platform.database.reader, call, list),
        language,
      });
      const name = {en: 'price-list', tr: 'fiyat-listesi'}[language];
      return download(platform, call, {name, format, content});
    },
  });
}
