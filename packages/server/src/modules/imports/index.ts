import {
  CONTACT_COLUMNS,
  CONTACT_TYPES,
  demand,
  field,
  importCatalogue,
  importContacts,
  importListPrices,
  PRICE_LIST_COLUMNS,
  PRODUCT_COLUMNS,
  IMPORT_LIMITS,
} from '@erp/domain';
import {
  memberRoute,
  takingTurnsWithinHeap,
  type ModuleFactory,
} from '../../platform';
import {importer, importFields} from './importer';
import {SheetFiles} from './sheet-files';

export const imports: ModuleFactory = platform => {
  const files = new SheetFiles();
  const runImport = importer(platform, files);
  return {
    name: 'imports',
    routes: [
      memberRoute({
        method: 'POST',
        path: '/imports/products',
        summary:
          'Create and update products from a CSV or XLSX file, all or nothing unless `skipInvalid`',
        permissions: ['editProducts'],
        schema: field.shape({
          ...importFields(PRODUCT_COLUMNS),
          setStock: field.queryFlag(),
          pricesIncludeVat: field.queryFlag(),
        }),
        uploadLimit: IMPORT_LIMITS.bytes,
        handle(call) {
          const {
            input: {setStock = false, pricesIncludeVat},
            language,
            actor,
          } = call;
          if (setStock) {
            demand(actor.role, 'adjustStock');
          }
          return runImport('products', call, (context, sheet) =>
            importCatalogue(context, sheet, {
              setStock,
              pricesIncludeVat,
              language,
              pause: takingTurnsWithinHeap(),
            }),
          );
        },
      }),
      memberRoute({
        method: 'POST',
        path: '/imports/contacts',
        summary:
          'Create and update contacts and their opening balances from a CSV or XLSX file, all or nothing unless `skipInvalid`',
        permissions: ['editContacts'],
        schema: field.shape({
          ...importFields(CONTACT_COLUMNS),
          type: field.choice(CONTACT_TYPES),
          suppliersByCode: field.queryFlag(),
          reverseBalances: field.queryFlag(),
        }),
        uploadLimit: IMPORT_LIMITS.bytes,
        handle: call =>
          runImport('contacts', call, (context, sheet) =>
            importContacts(context, sheet, {
              type: call.input.type ?? 'customer',
              suppliersByCode: call.input.suppliersByCode ?? false,
              reverseBalances: call.input.reverseBalances ?? false,
              language: call.language,
              pause: takingTurnsWithinHeap(),
            }),
          ),
      }),
      memberRoute({
        method: 'POST',
        path: '/imports/price-lists/:id',
        summary:
          "Set a price list's prices from a CSV or XLSX file, all or nothing unless `skipInvalid`",
        permissions: ['editProducts'],
        schema: field.shape({
          ...importFields(PRICE_LIST_COLUMNS),
          id: field.id().required(),
        }),
        uploadLimit: IMPORT_LIMITS.bytes,
        handle: call =>
          runImport('listPrices', call, (context, sheet) =>
            importListPrices(context, sheet, {
              priceListId: call.input.id,
              language: call.language,
              pause: takingTurnsWithinHeap(),
            }),
          ),
      }),
    ],
    attach: api => api.addHook('onClose', () => files.close()),
  };
};
