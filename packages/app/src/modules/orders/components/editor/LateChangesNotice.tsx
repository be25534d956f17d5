import type {OrderEditing} from '@erp/client';
import {itemName, type UnpricedLine} from '@erp/domain';
import {Notice, showToast} from '@erp/ui';
import type {ReactElement} from 'react';
import {withRetryToast} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {useShortList} from '../../data/useShortList';
import {useEditing} from './useEditing';

/** The quantities that the order can no longer take, since a colleague moved it on while they were typed. */
export function LateChangesNotice({
  editing,
}: {
  editing: OrderEditing;
}): ReactElement | null {
  const t = useT('orders');
  const format = useFormat();
  const shortList = useShortList();
  const {navigate} = useAppNavigation();
  const late = useEditing(editing, state => state.late);
  if (!late) return null;

  const listOf = (lines: UnpricedLine[]): string =>
    shortList(
      lines.map(({variantId, qty, description = ''}) => {
        const item = editing.state.items.get(variantId ?? '');
        return `${format.quantity(qty)} × ${item ? itemName(item) : description}`;
      }),
    );

  async function orderApart(): Promise<void> {
    const {id} = await editing.orderLateGoods();
    showToast({
      message: t('late.ordered'),
      action: {
        label: t('editor.openOrder'),
        onPress: () => navigate('OrderDetail', {id}),
      },
    });
  }

  return (
    <>
      {late.more.length > 0 && (
        <Notice
          tone="caution"
          title={t('late.more')}
          message={listOf(late.more)}
          action={{
            label: t('late.order'),
            onPress: () => withRetryToast(orderApart),
          }}
        />
      )}
      {late.fewer.length > 0 && (
        <Notice
          tone="caution"
          title={t('late.fewer')}
          message={listOf(late.fewer)}
        />
      )}
    </>
  );
}
