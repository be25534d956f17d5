export const en = {titles: {dashboard: 'Dashboard', reports: 'Reports'}};

export const tr: typeof en = {titles: {dashboard: 'Özet', reports: 'Raporlar'}};
