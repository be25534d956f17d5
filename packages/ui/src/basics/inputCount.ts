let count = 0;

/** Counts presses and edits anywhere. Two presses are a double tap only if nothing came between them. */
export function countInput(): void {
  count += 1;
}

export const inputCount = (): number => count;
