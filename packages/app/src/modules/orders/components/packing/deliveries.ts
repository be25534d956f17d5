/** What differs between packing a sale and checking a purchase in. */
export const DELIVERIES = {
  sales: {action: 'ship', command: 'shipOrder', texts: 'pack'},
  purchase: {action: 'receive', command: 'receiveOrder', texts: 'receipt'},
} as const;
