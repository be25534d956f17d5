import type {OrderTally} from '@erp/client';
import type {OrderKind} from '@erp/domain';
import {ChipRow, type ChipOption} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {useOrderBadges} from '../../data/statuses';
import {countOf, filterNamesOf, type FilterName} from './filters';

export function FilterChips({
  kind,
  value,
  tallies,
  onChange,
}: {
  kind: OrderKind;
  value: FilterName;
  tallies: OrderTally[] | undefined;
  onChange: (name: FilterName) => void;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const badges = useOrderBadges();
  function lookOf(name: FilterName): Omit<ChipOption<FilterName>, 'value'> {
    switch (name) {
      case 'all':
        return {label: t('common:all')};
      case 'open':
      case 'today':
        return {label: t(`list.${name}`)};
      case 'mapping':
        return {label: t('needsMapping'), tone: 'caution'};
      default:
        return badges.status(name);
    }
  }
  const offered = (name: FilterName): boolean =>
    name === value ||
    (name === 'mapping' ? countOf(name, tallies ?? []) > 0 : name !== 'today');
  return (
    <ChipRow
      label={t('list.filter')}
      value={value}
      onChange={onChange}
      options={filterNamesOf(kind)
        .filter(offered)
        .map(name => ({
          ...lookOf(name),
          value: name,
          count: tallies && format.number(countOf(name, tallies)),
        }))}
    />
  );
}
