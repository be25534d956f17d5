import {ORDER_KIND_RULES, type Order, type OrderStatus} from '@erp/domain';
import {StepProgress} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from '../../../shared';
import {ORDER_STATUS_TONES} from '../status';

/** A cancelled order shows the steps that it had taken, then the cancellation. */
function stepsOf({kind, status, timeline, backorderOf}: Order): OrderStatus[] {
  const {fulfilled} = ORDER_KIND_RULES[kind];
  if (status !== 'cancelled') {
    return ['draft', 'confirmed', fulfilled, 'invoiced'];
  }
  const taken = (['confirmed', fulfilled] as const).filter(
    step =>
      timeline.some(event => event.type === step) ||
      (step === 'confirmed' && backorderOf !== null),
  );
  return ['draft', ...taken, 'cancelled'];
}

export function OrderProgress({order}: {order: Order}): ReactElement {
  const t = useT('orders');
  const steps = stepsOf(order);
  return (
    <StepProgress
      label={t('detail.progress')}
      steps={steps.map(step => t(`status.${step}`))}
      current={steps.indexOf(order.status)}
      tone={ORDER_STATUS_TONES[order.status]}
    />
  );
}
