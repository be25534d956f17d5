import {exact, toPrice, type PriceRule} from '@erp/domain';
import {useFormat, useT} from '../../../shared';

/** A rule in a few words, such as "+10% · Ends in .90". */
export function useRuleText(): {
  rule(rule: PriceRule): string;
  ending(ending: PriceRule['ending']): string;
} {
  const t = useT('prices');
  const format = useFormat();
  function endingText(ending: PriceRule['ending']): string {
    if (!ending) return t('reprice.noRounding');
    return ending === 'whole'
      ? t('reprice.whole')
      : t('reprice.endsIn', {ending: format.number(ending).replace(/^0/, '')});
  }
  return {
    ending: endingText,
    rule({by, change, ending}) {
      const size = exact(change).abs();
      const figure =
        by === 'percent'
          ? format.percent(size.toNumber())
          : format.money(toPrice(size));
      const sign = exact(change).lt(0) ? '−' : '+';
      return sign + figure + (ending ? ` · ${endingText(ending)}` : '');
    },
  };
}
