import {useFormat} from '../../../shared';

/** The values for a text that has plural forms and shows its number. */
export function usePlural(): (count: number) => {count: number; shown: string} {
  const format = useFormat();
  return count => ({count, shown: format.number(count)});
}
