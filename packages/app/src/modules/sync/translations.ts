export const en = {titles: {}};

export const tr: typeof en = {titles: {}};
