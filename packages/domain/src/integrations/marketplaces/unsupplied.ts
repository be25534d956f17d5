import {
  actionFields,
  always,
  defineCommand,
  exact,
  field,
  invalid,
  wrongState,
} from '../../core';
import {
  demandOrderState,
  MOST_LINES,
  recordStep,
  splitShipment,
  type Marketplace,
  type Order,
} from '../../orders';
import {openImported} from './order-goods';
import {holdUnsupplied} from './stock-holds';
import {demandWriteBack, setWriteBack} from './write-back';

/** Hepsiburada cancels a line whole or not at all. */
export function cancelsWholeLines(marketplace: Marketplace): boolean {
  return marketplace === 'marketplaceB';
}

export function canReportUnsupplied({status, marketplace}: Order): boolean {
  return (
    status === 'confirmed' &&
    marketplace?.state === 'open' &&
    !marketplace.writeBack?.unsupplied?.lines?.length
  );
}

export const reportUnsupplied = defineCommand({
  summary:
    'Cancel items on the marketplace because they are out of stock. It fines that, so `acceptFine` must be true',
  method: 'POST',
  path: '/orders/:id/unsupplied',
  collection: 'orders',
  permissions: ['overrideShortage'],
  schema: field.shape({
    ...actionFields,
    lines: field
      .list(
        field.shape({
          id: field.id().required(),
          qty: field.quantity().required(),
        }),
        MOST_LINES,
      )
      .required(),
    acceptFine: field.flag(),
  }),
  needsConnection: always,
  async run(context, input): Promise<Order> {
    const order = await openImported(context, input);
    await demandWriteBack(context, order);
    if (!canReportUnsupplied(order)) {
      demandOrderState(order, 'ship');
      throw wrongState({
        en: 'The carrier already has this order',
        tr: 'Bu sipariş kargoya verilmiş',
      });
    }
    const {going: missing, rest} = splitShipment(order, input.lines);
    const isPart = missing.some(({id}) => rest.some(line => line.id === id));
    if (
      missing.length === 0 ||
      missing.some(({qty}) => !exact(qty).mod(1).eq(0))
    ) {
      throw invalid({
        lines: {
          en: 'Name at least one line, in whole units',
          tr: 'En az bir satırı tam adetle belirtin',
        },
      });
    }
    if (isPart && cancelsWholeLines(order.channel)) {
      throw invalid({
        lines: {
          en: 'Hepsiburada cancels only whole lines',
          tr: 'Hepsiburada yalnızca satırın tamamını iptal eder',
        },
      });
    }
    if (!input.acceptFine) {
      throw invalid({
        acceptFine: {
          en: 'The marketplace fines this, and it cannot be undone. Confirm that first',
          tr: 'Pazaryeri bunun için ceza keser ve işlem geri alınamaz. Önce onaylayın',
        },
      });
    }
    const source = {
      marketplace: order.channel,
      order: order.externalId as string,
    };
    await holdUnsupplied(context, source, missing, {
      since: context.now,
      isReserved: true,
    });
    const lines = missing.map(line => ({
      externalId: line.externalId as string,
      qty: Number(line.qty),
    }));
    const asked = setWriteBack(context, order, 'unsupplied', {
      state: 'pending',
      lines,
    });
    return recordStep(context, asked, 'unsupplied', {});
  },
});
