export const en = {titles: {invoices: 'Invoices', invoiceDetail: 'Invoice'}};

export const tr: typeof en = {
  titles: {invoices: 'Faturalar', invoiceDetail: 'Fatura'},
};
