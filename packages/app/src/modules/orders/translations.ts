export const en = {
  titles: {orders: 'Orders', orderDetail: 'Order', orderEditor: 'New order'},
};

export const tr: typeof en = {
  titles: {
    orders: 'Siparişler',
    orderDetail: 'Sipariş',
    orderEditor: 'Yeni sipariş',
  },
};
