/** How many documents one PDF may hold. */
export const MOST_PRINTED_TOGETHER = 100;
