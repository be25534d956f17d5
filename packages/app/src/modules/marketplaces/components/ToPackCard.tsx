import {toPackTallies} from '@erp/client';
import {Card, ListRow, type Action} from '@erp/ui';
import {compact, sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useLocalQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

/** Leads to the marketplace orders that wait, while there are any. */
export function useToPackLink(): Required<Action> | false {
  const t = useT('marketplaces');
  const {navigate} = useAppNavigation();
  const count = sumBy(
    useLocalQuery(toPackTallies, null).data ?? [],
    each => each.count,
  );
  return (
    count > 0 && {
      icon: 'package-variant-closed',
      label: t('toPack.waiting', {count}),
      onPress: () => navigate('ToPack'),
    }
  );
}

export function ToPackCard(): ReactElement | null {
  const t = useT('marketplaces');
  const format = useFormat();
  const link = useToPackLink();
  const [due] = compact(
    useLocalQuery(toPackTallies, null).data?.map(each => each.due) ?? [],
  ).sort();
  return link ? (
    <Card tone="accent">
      <ListRow
        tone="accent"
        icon={link.icon}
        title={link.label}
        subtitle={due && t('toPack.firstDue', {time: format.dateTime(due)})}
        onPress={link.onPress}
      />
    </Card>
  ) : null;
}
