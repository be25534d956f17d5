import {useT} from '../../../shared';

/** Writes texts one to a line, and counts those for which there is no room. */
export function useShortList(most = 5): (texts: string[]) => string {
  const t = useT('orders');
  return texts =>
    (texts.length > most
      ? [...texts.slice(0, most), t('andMore', {count: texts.length - most})]
      : texts
    ).join('\n');
}
