export const en = {
  titles: {integrations: 'Integrations', eInvoiceProfile: 'E-invoice profile'},
};

export const tr: typeof en = {
  titles: {integrations: 'Entegrasyonlar', eInvoiceProfile: 'E-fatura profili'},
};
