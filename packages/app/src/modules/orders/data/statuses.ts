import {MARKETPLACE_NAMES, type Channel, type OrderStatus} from '@erp/domain';
import type {BadgeProps, Tone} from '@erp/ui';
import {useMemo} from 'react';
import {useT} from '../../../shared';

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  confirmed: 'progress',
  shipped: 'info',
  received: 'info',
  invoiced: 'success',
  cancelled: 'error',
};

interface OrderBadges {
  status(status: OrderStatus): Required<Pick<BadgeProps, 'label' | 'tone'>>;
  /** A direct order has none. */
  channel(channel: Channel): BadgeProps | null;
}

/** The label and colour of each status and channel, for cards, badges and chips. */
export function useOrderBadges(): OrderBadges {
  const t = useT('orders');
  return useMemo(
    () => ({
      status: status => ({
        label: t(`status.${status}`),
        tone: ORDER_STATUS_TONES[status],
      }),
      channel: channel =>
        channel === 'direct'
          ? null
          : {label: MARKETPLACE_NAMES[channel], tone: 'accent'},
    }),
    [t],
  );
}
