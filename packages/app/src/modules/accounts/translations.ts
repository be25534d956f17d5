export const en = {titles: {settings: 'Settings'}};

export const tr: typeof en = {titles: {settings: 'Ayarlar'}};
