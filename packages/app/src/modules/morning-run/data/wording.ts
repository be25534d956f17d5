import type {OrderToPack} from '@erp/client';
import {MARKETPLACE_NAMES, type OrderLine} from '@erp/domain';
import type {Format} from '../../../shared';

export function nameOf({order, contactName}: OrderToPack): string {
  return `${contactName} · ${MARKETPLACE_NAMES[order.channel]} ${order.marketplace.orderNumber}`;
}

export function goodsOf(lines: OrderLine[], format: Format): string {
  return lines
    .map(line => `${format.quantity(line.qty)} × ${line.description}`)
    .join(', ');
}
