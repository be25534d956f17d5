import {
  actionFields,
  defineCommand,
  editFields,
  expectVersion,
  field,
  firstVersion,
  load,
  revise,
  wasArchivedMeanwhile,
  withResultId,
  type Removal,
  type Versioned,
} from '../core';

export interface PriceList extends Versioned {
  name: string;
  pricesIncludeVat: boolean;
  /** It keeps its prices and its customers, but prices nothing. */
  archived: boolean;
}

const listFields = {name: field.text(), pricesIncludeVat: field.flag()};

export const createPriceList = defineCommand({
  summary: 'Create a price list',
  method: 'POST',
  path: '/price-lists',
  collection: 'priceLists',
  permissions: ['editProducts'],
  schema: field.shape({
    ...listFields,
    id: field.id(),
    name: listFields.name.required(),
  }),
  async run(context, {id, name, pricesIncludeVat = false}): Promise<PriceList> {
    return context.records.put('priceLists', {
      ...(await firstVersion(context, 'priceLists', id)),
      name,
      pricesIncludeVat,
      archived: false,
    });
  },
  pin: withResultId,
  queue: {title: {en: 'New price list', tr: 'Yeni fiyat listesi'}},
});

export const updatePriceList = defineCommand({
  summary: 'Edit, archive or restore a price list; its prices stay as typed',
  method: 'PATCH',
  path: '/price-lists/:id',
  collection: 'priceLists',
  permissions: ['editProducts'],
  schema: field.shape({...editFields, ...listFields, archived: field.flag()}),
  async run(context, {id, baseVersion, ...edits}): Promise<PriceList> {
    const list = await load(context.records, 'priceLists', id);
    expectVersion(list, baseVersion);
    return context.records.put('priceLists', revise(context, list, edits));
  },
  queue: {
    title: {en: 'Price list edit', tr: 'Fiyat listesi düzenleme'},
    effect: 'edit',
    createdBy: createPriceList,
  },
});

export const deletePriceList = defineCommand({
  summary:
    'Delete a price list with its prices, or archive it if a contact has it',
  method: 'DELETE',
  path: '/price-lists/:id',
  collection: 'priceLists',
  permissions: ['editProducts'],
  schema: field.shape(actionFields),
  async run(context, {id, baseVersion}): Promise<Removal> {
    const {records} = context;
    const list = await load(records, 'priceLists', id);
    expectVersion(list, baseVersion);
    if ((await records.keysInUse('contacts', 'priceListId', [id])).size > 0) {
      records.put('priceLists', revise(context, list, {archived: true}));
      return {outcome: 'archived'};
    }
    for (const price of await records.find('listPrices', 'priceListId', [id])) {
      records.remove('listPrices', price.id);
    }
    records.remove('priceLists', id);
    return {outcome: 'deleted'};
  },
  queue: {
    title: {en: 'Price list deletion', tr: 'Fiyat listesi silme'},
    isDone: wasArchivedMeanwhile,
  },
});
