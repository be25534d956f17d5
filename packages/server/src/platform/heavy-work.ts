import {MEGABYTE} from '@erp/domain';
import {WaitingLine} from './waiting-line';

/** The kinds of work that hold much memory. Each workspace is a party in their lines. */
export type HeavyWork = Record<
  'pages' | 'largeBodies' | 'imports' | 'images' | 'downloads',
  WaitingLine
>;

/** With every line full, the heap must stay under 256 MB: `npm run bench memory`. */
export function heavyWork(): HeavyWork {
  const large = {
    eachAtOnce: 1,
    eachWaiting: 8,
    longestWaitMs: 180_000,
    heapBytes: 128 * MEGABYTE,
  };
  return {
    pages: new WaitingLine({
      atOnce: 4,
      eachAtOnce: 3,
      eachWaiting: 1000,
      longestWaitMs: 60_000,
    }),
    largeBodies: new WaitingLine({...large, atOnce: 3, eachWaiting: 100}),
    imports: new WaitingLine({...large, atOnce: 1}),
    // Their pixels are outside the heap.
    images: new WaitingLine({
      ...large,
      atOnce: 2,
      eachWaiting: 16,
      heapBytes: 0,
    }),
    downloads: new WaitingLine({...large, atOnce: 2}),
  };
}
