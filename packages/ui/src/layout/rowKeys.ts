import type {KeyboardEvent} from 'react';
import {Platform} from 'react-native';

const ROW = '[data-row]';
const STEPS: Partial<Record<string, number>> = {ArrowDown: 1, ArrowUp: -1};

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const row = event.currentTarget;
  // Rows with fields or several buttons are tabbed through as usual.
  if (
    event.target !== row.lastElementChild ||
    !row.lastElementChild.matches('button')
  )
    return;
  const rows = [
    ...(row.closest('[data-rows]')?.querySelectorAll<HTMLElement>(ROW) ?? []),
  ];
  const step = STEPS[event.key];
  if (step) {
    event.preventDefault();
    rows[rows.indexOf(row) + step]?.querySelector('button')?.focus();
  } else if (event.key === 'Tab') {
    const others = rows.filter(other => other !== row);
    others.forEach(other => (other.inert = true));
    setTimeout(() => others.forEach(other => (other.inert = false)));
  }
}

/** In a browser ↑ and ↓ move between a list's cards, and Tab leaves it: what follows a long list would be out of reach. */
export const rowKeys = Platform.select<Record<'list' | 'row', object>>({
  web: {list: {dataSet: {rows: ''}}, row: {dataSet: {row: ''}, onKeyDown}},
  default: {list: {}, row: {}},
});
