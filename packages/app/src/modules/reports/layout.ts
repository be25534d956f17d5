/** Wider than a form's column, since figures stand side by side. */
export const PAGE_WIDTH = 1080;
