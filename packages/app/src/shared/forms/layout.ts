/** The widest that a short form or a settings page grows. */
export const FORM_WIDTH = 640;
