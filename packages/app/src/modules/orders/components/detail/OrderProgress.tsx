import {orderProgress, type Order} from '@erp/domain';
import {StepProgress} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from '../../../../shared';
import {ORDER_STATUS_TONES} from '../../data/statuses';

export function OrderProgress({order}: {order: Order}): ReactElement {
  const t = useT('orders');
  const steps = orderProgress(order);
  return (
    <StepProgress
      label={t('detail.progress')}
      steps={steps.map(step => t(`status.${step}`))}
      current={steps.indexOf(order.status)}
      tone={ORDER_STATUS_TONES[order.status]}
    />
  );
}
