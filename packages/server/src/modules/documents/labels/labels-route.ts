import {
  formatMoney,
  invalid,
  labelRunOf,
  labelsSchema,
  load,
  loadItems,
  NO_SUCH_RECORD,
  shelfPriceOf,
  variantLabel,
  type Item,
  type Language,
} from '@erp/domain';
import {memberRoute, nameFile, type Route} from '../../../platform';
import type {Printer} from '../printer';
import {TEXTS} from '../texts';
import type {Label} from './label-job';

const TITLE = {en: 'Labels', tr: 'Etiketler'};

function labelOf(item: Item, currency: string, language: Language): Label {
  const {product, variant} = item;
  const price = formatMoney(shelfPriceOf(item), currency, language);
  return {
    name: product.name,
    options: variantLabel(item),
    price:
      product.unit === 'piece'
        ? price
        : `${price}/${TEXTS[language].units[product.unit]}`,
    // A scanned SKU finds its variant too.
    code: variant.barcode ?? variant.sku,
  };
}

export function labelsRoute(printer: Printer): Route {
  return memberRoute({
    method: 'POST',
    path: '/labels',
    summary: 'Labels with name, options, shelf price and barcode, as a PDF',
    produces: 'application/pdf',
    schema: labelsSchema,
    async handle({input, records, workspaceId, language, reply}) {
      const {paper, skipped, lines} = labelRunOf(input);
      const {currency} = await load(records, 'workspaces', workspaceId);
      const items = await loadItems(
        records,
        lines.map(line => line.variantId),
      );
      const labels = lines.flatMap(({variantId, copies}, index) => {
        const item = items.get(variantId);
        if (!item) {
          throw invalid({[`lines[${index}].variantId`]: NO_SUCH_RECORD});
        }
        return Array<Label>(copies).fill(labelOf(item, currency, language));
      });
      const title = TITLE[language];
      const pdf = await printer.labels({
        title,
        language,
        paper,
        skipped,
        labels,
      });
      nameFile(reply, `${title}.pdf`);
      return pdf;
    },
  });
}
