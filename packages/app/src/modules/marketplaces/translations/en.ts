export const en = {
  title: 'Integrations',
  settingsHint: 'Trendyol and Hepsiburada',
  pitch:
    'Its orders arrive by themselves and reserve stock, and your available stock is sent back.',
  state: {
    off: 'Not connected',
    on: 'Connected',
    paused: 'Paused',
    failing: 'Has an error',
  },
  connect: 'Connect',
  connectTo: 'Connect {{name}}',
  sellerId: {marketplaceA: 'Seller ID', marketplaceB: 'Merchant ID'},
  fields: {
    apiKey: 'API key',
    apiSecret: 'API secret',
    serviceKey: 'Service key',
    integratorName: 'Integrator name',
  },
  whereToFind: {
    marketplaceA:
      'You will find these under the integration details of your account in Trendyol’s seller panel.',
    marketplaceB:
      'You will find these under the integration details in Hepsiburada’s seller panel. Type the integrator name exactly as it is authorised there.',
  },
  keptSafe:
    'They are checked now, stored encrypted on the server, and never shown again.',
  renew: 'Change credentials',
  lastSync: 'Last sync',
  never: 'Not yet',
  autoSync: 'Automatic sync',
  autoSyncHint: 'Orders every 15 minutes, stock as it changes',
  syncNow: 'Sync now',
  synced: '{{name}} is up to date.',
  stillSyncing:
    'There is a lot to fetch. Orders keep arriving in the background.',
  syncFailed: 'The last sync had a problem',
  claimsFailed: 'Return claims could not be read',
  stockRefused: 'Stock was refused',
  stockRefusedHint:
    'Fix these in the seller panel, then sync to send them again.',
  inCampaign:
    'a campaign forbids lowering it, so goods that you lack stay on sale. Take it out of the campaign',
  andMore: 'And {{count}} more',
  disconnect: 'Disconnect',
  disconnectTitle: 'Disconnect {{name}}?',
  disconnectMessage:
    'Orders stop arriving and stock is no longer sent. Imported orders stay; the credentials and your product mappings are deleted.',
  attention: 'Orders that need you',
  needsMapping: 'Needs mapping',
  order: {
    title: '{{name}} order {{number}}',
    shipBy: 'Ship by',
    parcel: 'Cargo barcode',
    oneWay:
      'Shipping, cancelling or invoicing here does not reach {{name}}; do that in its seller panel too.',
    cancelWarning:
      'This does not cancel it on {{name}}. Cancel it there too, or the buyer keeps waiting.',
  },
  toPack: {
    title: 'To pack',
    waiting_one: 'One marketplace order to pack',
    waiting_other: '{{count}} marketplace orders to pack',
    firstDue: 'The first is due by {{time}}',
  },
  writeBack: {
    switch: 'Keep {{name}} updated',
    hint: 'Packing, invoices and items that you cannot supply',
    kinds: {
      unsupplied: 'Out-of-stock report',
      packed: 'Packing status',
      invoiceNumber: 'Invoice number',
      invoiceFile: 'Invoice file',
    },
    states: {
      pending: 'Sending',
      done: 'Reported',
      failed: 'Not reported',
      byHand: 'In seller panel',
    },
    leave: 'I will do it in the seller panel',
    sendInvoice: 'Send the invoice to {{name}}',
  },
  unsupplied: {
    action: 'Cannot supply',
    title: 'What can you not supply?',
    line: '{{item}} ({{qty}} ordered)',
    fined:
      '{{name}} cancels these for the buyer. It fines you for that, and may close the listing. This cannot be undone.',
    count:
      'The missing units stay off sale until you count or adjust their stock.',
    confirm: 'Cancel them and accept the fine',
  },
  listings: {
    title: 'Listings',
    hint: 'Which product each one is, and its stock beside yours',
    awaitsReview: 'No stock is sent until you have seen what it will change.',
    review: 'Review the listings',
    filters: {
      all: 'All',
      unmatched: 'Unmatched',
      changing: 'Will change',
      matched: 'Matched',
    },
    states: {
      unmatched: 'Unmatched',
      waiting: 'Not sent yet',
      sent: 'Stock is sent',
    },
    ours: 'yours: {{qty}}',
    unpaid: '{{qty}} kept for unpaid orders',
    missing: '{{qty}} off sale until you count it',
    reading: 'Reading the listings from {{name}}…',
    readAt: 'Read from {{name}} on {{time}}',
    stale: 'No connection. These are the figures of {{time}}.',
    readAgain: 'Read the listings again',
    empty: 'No listings have been read from {{name}}.',
    previous: 'Previous page',
    next: 'Next page',
    link: 'Link to a product',
    relink: 'Link to another product',
    openProduct: 'Open the product',
    createOne: 'Create a product from it',
    createAll: 'Create products',
    createMessage:
      'Sizes and colours become variants of one product. Names, codes, prices, VAT and opening stock are taken from {{name}}.',
    created:
      'Products created: {{created}}. Listings linked: {{linked}}. Left unmatched: {{skipped}}.',
    send: 'Send stock',
    sendOne: 'Start sending its stock, now {{qty}}',
    sendTitle: 'Send your stock to {{name}}?',
    sendMessage:
      'Your available stock replaces the figures of these listings, now and whenever it changes.',
    unchanged: 'Stay the same',
    emptied_one:
      'One listing goes off sale, since you have none available here.',
    emptied_other:
      '{{count}} listings go off sale, since you have none available here.',
    sending: 'Stock is on its way to {{name}}.',
    paused: 'Stock goes to {{name}} once automatic sync is on.',
  },
  flags: {
    unknown: {
      title: 'An unknown status on {{name}}',
      message:
        'It is reported as “{{status}}”. Look at the order in the seller panel, and ship or cancel it here to match.',
    },
    cancelled: {
      title: 'Cancelled on {{name}}',
      message:
        'It had already shipped here. Once the goods are back, cancel its invoice and this order.',
    },
    split: {
      title: 'Split on {{name}}',
      message:
        'It had already shipped here, so its new packages are held back. If you cancel this order, the next sync brings them in.',
    },
    changed: {
      title: 'Changed on {{name}}',
      message:
        'Its lines changed there after it shipped here. Compare the two, and correct the stock and the invoice.',
    },
    returned: {
      title: 'Returned or undelivered on {{name}}',
      message:
        'Stock has not changed. Once the goods are back, enter a return on this order.',
    },
    shipped: {
      title: 'Shipped on {{name}}',
      message:
        'It is cancelled here, so its goods still count as in stock. Enter the sale again, or adjust the stock.',
    },
  },
  clearFlag: 'Mark as handled',
  mapping: {
    message_one:
      'One line matches none of your products. The order can ship once you have picked it.',
    message_other:
      '{{count}} lines match none of your products. The order can ship once you have picked them.',
    start: 'Pick the product',
    section: 'Product mapping',
    title: 'Which product is this?',
    search: 'Search by name, SKU or barcode',
    noProducts: 'There are no products yet. Add this one under Products first.',
    confirmTitle: 'Map to this product?',
    remembered:
      'Other {{name}} orders of it are mapped the same way, and its stock is sent to {{name}}.',
    yours: 'Your product',
    confirm: 'Map',
    done: 'Mapped to {{item}}',
  },
  demo: 'Demo: sample data, nothing here is real or kept',
};
