export const en = {
  titles: {
    contacts: 'Contacts',
    contactDetail: 'Contact',
    contactForm: 'New contact',
  },
};

export const tr: typeof en = {
  titles: {
    contacts: 'Cariler',
    contactDetail: 'Cari',
    contactForm: 'Yeni cari',
  },
};
