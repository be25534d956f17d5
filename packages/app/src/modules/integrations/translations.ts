export const en = {
  titles: {integrations: 'Integrations'},
};

export const tr: typeof en = {
  titles: {integrations: 'Entegrasyonlar'},
};
