import {WaitingLine} from './waiting-line';

/** The kinds of work that hold much memory. Each workspace is a party in their lines. */
export type HeavyWork = Record<
  'pages' | 'largeBodies' | 'imports' | 'downloads',
  WaitingLine
>;

/** With every line full, the heap must stay under 256 MB: `npm run bench memory`. */
export function heavyWork(): HeavyWork {
  const quick = {eachWaiting: 500, longestWaitMs: 60_000};
  const slow = {eachAtOnce: 1, eachWaiting: 8, longestWaitMs: 180_000};
  return {
    pages: new WaitingLine({...quick, atOnce: 4, eachAtOnce: 3}),
    largeBodies: new WaitingLine({
      ...quick,
      atOnce: 3,
      eachAtOnce: 1,
      eachWaiting: 64,
    }),
    imports: new WaitingLine({...slow, atOnce: 1}),
    downloads: new WaitingLine({...slow, atOnce: 3}),
  };
}
