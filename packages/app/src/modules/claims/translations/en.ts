export const en = {
  title: 'Marketplace returns',
  waiting_one: 'One marketplace return is waiting',
  waiting_other: '{{count}} marketplace returns are waiting',
  search: 'Order number or parcel barcode',
  open: 'Waiting',
  ended: 'Ended',
  empty: 'No claims here. New ones arrive with each sync.',
  name: '{{marketplace}} order {{number}}',
  types: {refund: 'Return', exchange: 'Exchange', other: 'No goods'},
  status: {
    expected: 'Expected',
    received: 'Received',
    outdated: 'Changed there',
    closed: 'Dismissed',
    withdrawn: 'Withdrawn',
  },
  claimedAt: 'Claimed',
  answerBy: 'Answer by',
  damaged: 'Damaged or missing, of {{goods}}',
  effect: {
    refund: 'All of it is credited, and what is sound goes back into stock.',
    exchange:
      'What is sound goes back into stock. Exchanged units are not credited.',
  },
  inPanel: 'Accept or reject the claim in the seller panel.',
  earlier:
    'Goods have come back on this order before. If those were these, dismiss the claim instead.',
  outdated:
    'The marketplace rejected or changed this claim after you received it. Correct the return and the stock, then dismiss it.',
  receive: 'Receive',
  received: 'The goods are booked in.',
  close: 'Dismiss the claim',
  openOrder: 'Open the order',
  show: 'Open the claim',
};
