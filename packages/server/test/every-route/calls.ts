// A good call of every route, with the roles that may make it. The roles are
// written out here from the rules, not read from the code under test.
import {randomUUID} from 'node:crypto';
import {EInvoiceStandIn} from '@erp/stand-ins';
import {onTestFinished} from 'vitest';
import {PROFILE} from '../support/e-invoice-scene';
import {addPhoto} from '../support/photos';
import {openShop} from '../marketplaces/shop';
import {BUYERS, callList, OWNER, ROLES, SELLERS, STAFF} from './call-list';
import {addMarketplaceCalls} from './marketplace-calls';

export async function sceneWithEveryRoute() {
  const shop = await openShop();
  const {server, owner, small, trendyol} = shop;
  const gateway = await EInvoiceStandIn.start();
  onTestFinished(() => gateway.close());
  server.platform.settings.eInvoiceUrl = gateway.url;
  const contactId = (await owner.addContact({type: 'both'})).id;
  const line = {
    variantId: small.id,
    qty: 1,
    unitPrice: '10',
    discountPct: 5,
    vatRate: 20,
  };
  const invitation = await owner.post('/memberships', {
    email: 'guest@example.com',
    role: 'viewer',
  });
  const apiKey = await owner.post('/api-keys', {name: 'Shop', role: 'viewer'});
  const integration = await owner.post('/integrations', {
    ...trendyol.connection,
    enabled: false,
    // Its job would change the workspace while a test expects it to stand still.
    writeBack: false,
  });
  const [movement] = await owner.list('stock-movements');
  await owner.put('/einvoice-profile', PROFILE);

  const {calls, add, readable} = callList();
  const account = {email: 'someone@example.com', password: 'long enough'};
  const workspace = {
    name: 'A',
    taxNumber: '1234567890',
    currency: 'TRY',
    defaultVat: 20,
    timeZone: 'UTC',
  };
  add('anyone', 'GET /health');
  add('anyone', 'GET /shared/:workspaceId/:id/:token/invoice.pdf', [
    owner.workspace.id,
    randomUUID(),
    randomUUID(),
  ]);
  add('anyone', 'POST /auth/register', [], {...account, displayName: 'A'});
  add('anyone', 'POST /auth/login', [], account);
  add('anyone', 'POST /auth/refresh', [], {refreshToken: 'x'});
  add('anyone', 'POST /auth/logout', [], {refreshToken: 'x'});
  add('anyone', 'POST /auth/reset', [], {email: account.email});
  add('user', 'PATCH /account', [], {displayName: 'A'});
  add('user', 'POST /account/password', [], {
    currentPassword: 'not this one',
    password: account.password,
  });
  add('user', 'GET /workspaces');
  add('user', 'POST /workspaces', [], workspace);
  add('user', 'POST /memberships/accept', [], {
    inviteCode: invitation.inviteCode,
  });
  add(ROLES, 'GET /workspaces/:id', [owner.workspace.id]);
  add(OWNER, 'PATCH /workspaces/:id', [owner.workspace.id], {
    baseVersion: 1,
    ...workspace,
  });
  add(OWNER, 'POST /logo');
  add(OWNER, 'DELETE /logo');
  readable('memberships', invitation.id);
  add(OWNER, 'POST /memberships', [], {email: account.email, role: 'sales'});
  add(OWNER, 'PATCH /memberships/:id', [invitation.id], {role: 'sales'});
  add(OWNER, 'DELETE /memberships/:id', [invitation.id]);
  add(OWNER, 'GET /api-keys');
  add(OWNER, 'POST /api-keys', [], {name: 'A', role: 'sales'});
  add(OWNER, 'DELETE /api-keys/:id', [apiKey.id]);
  add(ROLES, 'GET /sync?limit=5');
  add(ROLES, 'GET /reports?from=2027-01-01&to=2027-01-31');
  for (const path of [
    'reports/vat',
    'reports/best-sellers',
    'exports/invoices',
    'exports/accountant',
  ])
    add(ROLES, `GET /${path}?from=2021-01-01&to=2021-01-31`);
  add(ROLES, 'GET /reports/dead-stock?days=30&by=size&limit=5');
  add(STAFF, 'POST /imports/contacts?skipInvalid=true&type=supplier');
  add(ROLES, 'GET /exports/contacts?format=csv');

  const contact = {
    type: 'customer',
    name: 'A',
    taxNumber: '1234567890',
    email: account.email,
    phone: '1',
    address: 'A',
    city: 'A',
    paymentTermsDays: 30,
  };
  readable('contacts', contactId);
  add(STAFF, 'POST /contacts', [], contact);
  add(STAFF, 'PATCH /contacts/:id', [contactId], {
    baseVersion: 1,
    ...contact,
    type: 'both',
    archived: false,
  });
  add(STAFF, 'DELETE /contacts/:id', [(await owner.addContact()).id]);

  const product = (sku: string) => ({
    name: 'A',
    sku,
    unit: 'kg',
    vatRate: 1,
    purchasePrice: '1',
    salePrice: '2',
    reorderLevel: 1,
    variants: [
      {options: {Size: 'S'}, sku, barcode: sku, salePrice: '3', stockQty: 4},
    ],
  });
  const spare = await owner.addProduct({sku: 'SPARE'});
  readable('products', spare.id);
  const photo = await addPhoto(owner, {id: small.productId});
  const ofPhoto = [small.productId, photo.id];
  add(ROLES, 'GET /photos/:id?size=thumbnail', [photo.id]);
  add(STAFF, 'POST /products/:id/photos', [small.productId]);
  add(STAFF, 'PATCH /products/:id/photos/:photoId', ofPhoto, {first: true});
  add(STAFF, 'DELETE /products/:id/photos/:photoId', ofPhoto);
  add(STAFF, 'POST /barcodes', [], {variantIds: [small.id]});
  add(ROLES, 'POST /labels', [], {
    paper: 'a4-24',
    startAt: 2,
    lines: [{variantId: small.id, copies: 2}],
  });
  add(STAFF, 'POST /products', [], product('NEW'));
  add(STAFF, 'PATCH /products/:id', [spare.id], {
    baseVersion: 1,
    ...product('EDITED'),
  });
  add(STAFF, 'DELETE /products/:id', [spare.id]);
  add(STAFF, 'POST /imports/products?skipInvalid=true&encoding=utf-8');
  add(ROLES, 'GET /exports/products?format=csv');
  const priceList = async () =>
    (await owner.post('/price-lists', {name: 'A'})).id;
  const priceListId = await priceList();
  const target = {productId: small.productId, variantId: small.id};
  readable('price-lists', priceListId);
  add(STAFF, 'POST /price-lists', [], {name: 'A', pricesIncludeVat: true});
  add(STAFF, 'PATCH /price-lists/:id', [priceListId], {
    baseVersion: 1,
    name: 'B',
  });
  add(STAFF, 'DELETE /price-lists/:id', [await priceList()]);
  add(STAFF, 'PUT /price-lists/:id/prices', [priceListId], {
    prices: [{...target, price: '1'}],
  });
  add(ROLES, 'GET /price-lists/:id/prices?limit=5', [priceListId]);
  add(STAFF, 'POST /price-changes', [], {
    priceListId,
    changes: [{...target, oldPrice: '1', newPrice: '2'}],
    skipChanged: true,
  });
  add(STAFF, 'POST /imports/price-lists/:id?skipInvalid=true', [priceListId]);
  add(ROLES, 'GET /exports/price-lists/:id?format=csv', [priceListId]);
  const count = async () => (await owner.post('/stock-counts')).id;
  const countId = await count();
  readable('stock-counts', countId);
  add(BUYERS, 'POST /stock-counts', [], {name: 'A', category: 'A', brand: 'A'});
  add(STAFF, 'POST /stock-counts/:id/lines', [countId], {
    lines: [{variantId: small.id, qty: 100}],
  });
  add(ROLES, 'GET /stock-counts/:id/lines?limit=5', [countId]);
  add(STAFF, 'POST /stock-counts/:id/review', [countId], {});
  add(BUYERS, 'POST /stock-counts/:id/post', [countId], {countedLines: 1});
  add(BUYERS, 'POST /stock-counts/:id/cancel', [await count()], {});
  add(ROLES, 'GET /reorder?days=14');
  readable('stock-movements', movement.id);
  add(BUYERS, 'POST /stock-movements', [], {
    variantId: small.id,
    qty: 1,
    note: 'A',
  });

  for (const [kind, fulfil, orderRoles, invoiceRoles] of [
    ['sales', 'ship', STAFF, SELLERS],
    ['purchase', 'receive', BUYERS, BUYERS],
  ] as Array<[string, string, string[], string[]]>) {
    const order = async (...steps: string[]) =>
      (await owner.addOrder({kind, contactId, lines: [line]}, steps)).id;
    const invoice = async (issue: boolean) =>
      (
        await owner.post('/invoices', {
          orderId: await order('confirm', fulfil),
          issue,
        })
      ).id;
    const [draft, draftInvoice, issued] = [
      await order(),
      await invoice(false),
      await invoice(true),
    ];
    const payment = {amount: '1', method: 'cash', date: '2027-01-01'};
    const {payments} = await owner.post(
      `/invoices/${issued}/payments`,
      payment,
    );
    const fields = {contactId, date: '2027-01-01', note: 'A', lines: [line]};

    readable('orders', draft);
    add(ROLES, 'GET /orders/:id/pdf', [draft]);
    add(ROLES, 'GET /orders/pdf?ids=:id', [draft]);
    add(orderRoles, 'POST /orders', [], {kind, ...fields});
    add(orderRoles, 'PATCH /orders/:id', [draft], {baseVersion: 1, ...fields});
    add(orderRoles, 'POST /orders/:id/confirm', [draft], {override: false});
    add(orderRoles, 'POST /orders/:id/cancel', [draft], {override: false});
    add(orderRoles, 'DELETE /orders/:id', [await order()]);
    const picks = kind === 'sales' && {
      lines: [{variantId: small.id, qty: 1}],
      backorderId: randomUUID(),
    };
    add(orderRoles, `POST /orders/:id/${fulfil}`, [await order('confirm')], {
      override: false,
      ...picks,
    });
    readable('invoices', issued);
    add(ROLES, 'GET /invoices/:id/pdf', [issued]);
    add(ROLES, 'GET /invoices/pdf?ids=:id', [issued]);
    add(invoiceRoles, 'POST /invoices', [], {
      orderId: await order('confirm', fulfil),
      issue: true,
      issueDate: '2020-01-01',
    });
    add(invoiceRoles, 'POST /invoices/:id/issue', [draftInvoice], {
      issueDate: '2020-01-01',
    });
    add(invoiceRoles, 'POST /invoices/:id/cancel', [draftInvoice], {});
    add(invoiceRoles, 'POST /invoices/:id/payments', [issued], payment);
    add(invoiceRoles, 'DELETE /invoices/:id/payments/:paymentId', [
      issued,
      payments[0].id,
    ]);
    const onAccount = {...payment, contactId, kind};
    const booked = await owner.post('/account-payments', onAccount);
    add(invoiceRoles, 'POST /account-payments', [], {
      ...onAccount,
      reference: 'A',
      dueDate: '2027-02-01',
      invoiceIds: [issued],
      orderId: draft,
      refund: false,
    });
    readable('account-payments', booked.id);
    add(ROLES, 'GET /contacts/:id/statement?from=2027-01-01&to=2027-01-31', [
      contactId,
    ]);
    add(ROLES, 'GET /account-payments/:id/pdf', [booked.id]);
    add(ROLES, 'GET /contacts/:id/statement/pdf?from=2027-01-01', [contactId]);
    add(invoiceRoles, 'DELETE /account-payments/:id', [booked.id]);
    add(invoiceRoles, 'POST /contacts/:id/apply-credit', [contactId], {kind});
    add(OWNER, 'PUT /contacts/:id/opening-balance', [contactId], {
      kind,
      amount: '5',
      date: '2027-01-01',
    });
    const back = {lines: [{variantId: small.id, qty: '0.001', restock: true}]};
    const credit = {
      ...back,
      date: '2027-01-01',
      reason: 'A',
      documentNumber: 'A',
    };
    const returned = (
      await owner.post('/returns', {invoiceId: issued, ...back})
    ).id;
    readable('returns', returned);
    add(ROLES, 'GET /returns/:id/pdf', [returned]);
    add(ROLES, 'GET /returns/pdf?ids=:id', [returned]);
    add(invoiceRoles, 'POST /returns', [], {invoiceId: issued, ...credit});
    add(invoiceRoles, 'PATCH /returns/:id', [returned], {
      baseVersion: 1,
      reason: 'A',
      documentNumber: 'A',
    });
    add(invoiceRoles, 'POST /returns/:id/cancel', [returned], {});
    const fulfilled = await order('confirm', fulfil);
    add(orderRoles, 'POST /orders/:id/take-back', [fulfilled], back);
    add(orderRoles, 'POST /orders/:id/return', [fulfilled], credit);
    add(invoiceRoles, 'POST /orders/:id/bill', [draft], {});
    if (kind === 'sales') {
      add(STAFF, 'PUT /walk-in-customer', [], {name: 'A'});
      add(SELLERS, 'POST /orders/:id/sell', [await order()], payment);
      add(
        SELLERS,
        'POST /orders/:id/ship-and-invoice',
        [await order('confirm')],
        {issue: true},
      );
      add(ROLES, 'GET /orders/:id/delivery-note', [await order('confirm')]);
      add(ROLES, 'GET /orders/delivery-note?ids=:id', [await order('confirm')]);
      add(STAFF, 'POST /orders/:id/map', [draft], {
        lineId: randomUUID(),
        variantId: small.id,
      });
      add(STAFF, 'POST /orders/:id/clear-flag', [draft], {});
      add(SELLERS, 'POST /invoices/:id/einvoice/send', [issued], {});
      add(ROLES, 'GET /invoices/:id/einvoice/xml', [issued]);
    }
  }

  add(OWNER, 'GET /backups');
  add(ROLES, 'GET /number-series');
  add(OWNER, 'PUT /number-series', [], {series: 'INV-2020', last: 5});
  add(OWNER, 'POST /number-series/ask-gateway');
  add(OWNER, 'POST /restore-review/finish', [], {withoutGateway: true});
  add(ROLES, 'POST /restore-review/sightings', [], {
    cursor: (await owner.get('/sync')).cursor,
    sightings: [],
  });

  add(ROLES, 'GET /einvoice-gateway');
  add(ROLES, 'GET /einvoice-profile');
  add(OWNER, 'PUT /einvoice-profile', [], PROFILE);
  await addMarketplaceCalls({add, readable}, shop, integration);

  /** Equal for as long as nothing in the workspace changes. */
  const state = async () => [
    (await owner.get('/contacts')).cursor,
    await owner.list('api-keys'),
  ];
  return {server, owner, calls, state};
}
