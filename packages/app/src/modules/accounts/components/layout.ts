/** The widest that a short form or a settings page grows. */
export const PAGE_WIDTH = 640;
