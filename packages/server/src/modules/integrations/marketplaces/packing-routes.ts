import {
  askToPack,
  canBePacked,
  demandReviewed,
  dispatch,
  dispatchOrder,
  inEveryLanguage,
  integrationOf,
  labelObstacle,
  load,
  openImported,
  orderIdsSchema,
  WorkingSet,
  wrongState,
  type ImportedOrder,
  type LabelReadiness,
  type Order,
  type RecordReader,
} from '@erp/domain';
import {uniq} from 'es-toolkit';
import {
  commandRoute,
  memberRoute,
  nameFile,
  type Platform,
  type Route,
} from '../../../platform';
import type {MarketplacePapers} from '../../documents';
import {readUntil, waitSeconds} from './waiting';

async function ordersNamed(
  records: RecordReader,
  ids: string[],
): Promise<ImportedOrder[]> {
  const cached = new WorkingSet(records);
  await cached.get('orders', ids);
  return Promise.all(
    uniq(ids).map(id => openImported({records: cached}, {id})),
  );
}

function isBeingPacked({marketplace}: Order): boolean {
  const task = marketplace?.writeBack?.packed;
  return task?.state === 'pending' && !task.problem;
}

export function packingRoutes(
  platform: Platform,
  papers: MarketplacePapers,
): Route[] {
  const hasGateway = Boolean(platform.settings.eInvoiceUrl);
  return [
    memberRoute({
      method: 'POST',
      path: '/orders/start-packing',
      summary:
        'Tell the marketplaces that these orders are being packed, and wait up to `waitSeconds` for their cargo barcodes',
      permissions: ['salesOrders'],
      schema: orderIdsSchema.shape({waitSeconds}),
      async handle({input, records, write}): Promise<LabelReadiness> {
        const waiting = await write(async unit => {
          demandReviewed(unit.workspace);
          const orders = await ordersNamed(unit.records, input.ids);
          for (const order of orders) {
            if (
              canBePacked(order) &&
              (await integrationOf(unit.records, order.channel))?.writeBack
            ) {
              askToPack(unit, order);
            }
          }
          return orders.filter(labelObstacle).map(({id}) => id);
        });
        const deadline = performance.now() + input.waitSeconds * 1000;
        for (const id of waiting) {
          const seconds = (deadline - performance.now()) / 1000;
          await readUntil(
            seconds,
            () => load(records, 'orders', id),
            order => !isBeingPacked(order),
          );
        }
        const orders = await ordersNamed(records, input.ids);
        return {
          ready: orders
            .filter(order => !labelObstacle(order))
            .map(({id}) => id),
          left: orders.flatMap(order => {
            const reason = labelObstacle(order);
            return reason ? {id: order.id, reason} : [];
          }),
        };
      },
    }),
    memberRoute({
      method: 'POST',
      path: '/orders/pick-list',
      summary:
        'One PDF with the goods of several marketplace orders added up. It changes nothing',
      schema: orderIdsSchema,
      produces: 'application/pdf',
      async handle({input, records, workspaceId, language, reply}) {
        const pdf = await papers.pickList(
          {records, workspaceId},
          await ordersNamed(records, input.ids),
          language,
        );
        nameFile(reply, 'pick-list.pdf');
        return pdf;
      },
    }),
    memberRoute({
      method: 'POST',
      path: '/orders/cargo-labels',
      summary:
        'One PDF with a label for each parcel of these marketplace orders. It changes nothing',
      schema: orderIdsSchema,
      produces: 'application/pdf',
      async handle({input, records, workspaceId, reply}) {
        const orders = await ordersNamed(records, input.ids);
        for (const order of orders) {
          const reason = labelObstacle(order);
          if (reason) {
            throw wrongState(
              inEveryLanguage(
                language => `${order.number}: ${reason[language]}`,
              ),
            );
          }
        }
        const pdf = await papers.cargoLabels({records, workspaceId}, orders);
        nameFile(reply, 'cargo-labels.pdf');
        return pdf;
      },
    }),
    commandRoute(dispatchOrder, {
      handle: ({input, write}) =>
        write(unit => dispatch(unit, input, hasGateway)),
    }),
  ];
}
