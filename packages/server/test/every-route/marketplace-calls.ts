import {OWNER, ROLES, SELLERS, STAFF} from './call-list';

export async function addMarketplaceCalls(
  {add, readable},
  {owner, small, trendyol, hepsiburada},
  integration,
) {
  readable('integrations', integration.id);
  add(OWNER, 'POST /integrations', [], hepsiburada.connection);
  add(OWNER, 'PATCH /integrations/:id', [integration.id], {
    baseVersion: 1,
    enabled: false,
    credentials: trendyol.credentials,
  });
  add(OWNER, 'POST /integrations/:id/sync', [integration.id], {});
  trendyol.claim(trendyol.sell({lines: [{sku: 'TS-M'}]}));
  await owner.post(`/integrations/${integration.id}/sync`);
  await owner.post(`/integrations/${integration.id}/listings/read`);
  const sold = (await owner.list('orders')).find(each => each.marketplace);
  const keys = ['BC-TS-M'];
  const listings = '/integrations/:id/listings';
  add(ROLES, `GET ${listings}?show=all&offset=0&limit=5`, [integration.id]);
  add(OWNER, `POST ${listings}/read`, [integration.id], {});
  add(OWNER, `POST ${listings}/link`, [integration.id], {
    key: keys[0],
    variantId: small.id,
  });
  add(OWNER, `POST ${listings}/products`, [integration.id], {keys});
  add(OWNER, `POST ${listings}/send`, [integration.id], {
    keys,
    asOf: sold.createdAt,
  });
  add(STAFF, 'POST /orders/start-packing', [], {ids: [sold.id]});
  add(ROLES, 'POST /orders/pick-list', [], {ids: [sold.id]});
  add(ROLES, 'POST /orders/cargo-labels', [], {ids: [sold.id]});
  add(STAFF, 'POST /orders/:id/write-back', [sold.id], {
    what: 'packed',
    byHand: false,
  });
  add(SELLERS, 'POST /orders/:id/unsupplied', [sold.id], {
    lines: [{id: sold.lines[0].id, qty: 1}],
    acceptFine: false,
  });
  add(SELLERS, 'POST /orders/:id/dispatch', [sold.id], {sendEInvoice: false});
  const [claim] = await owner.list('claims');
  readable('claims', claim.id);
  add(SELLERS, 'POST /claims/:id/receive', [claim.id], {
    damaged: [{externalId: claim.lines[0].externalId, qty: 1}],
  });
  add(SELLERS, 'POST /claims/:id/close', [claim.id], {});
  const payout = {
    marketplace: 'marketplaceA',
    invoiceIds: [(await owner.post(`/orders/${sold.id}/dispatch`)).invoiceId],
    amount: '100',
    deductions: [{type: 'commission', amount: '20'}],
  };
  const {id: payoutId} = await owner.post('/payouts', payout);
  readable('payouts', payoutId);
  add(SELLERS, 'DELETE /payouts/:id', [payoutId]);
  add(SELLERS, 'POST /payouts', [], payout);
  add(OWNER, 'DELETE /integrations/:id', [integration.id]);
}
