let count = 0;

/** Counts presses and edits anywhere. Two presses are a double tap only if nothing came between them. */
export const counted = (act?: () => unknown) => (): void => {
  count += 1;
  act?.();
};

export const inputCount = (): number => count;
