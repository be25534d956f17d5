export const PAGE_WIDTH = 640;
