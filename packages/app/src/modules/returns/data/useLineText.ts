import {
  exact,
  quotedAmountOf,
  toQuantity,
  type OrderKind,
  type ReturnableLine,
} from '@erp/domain';
import {useFormat, useT} from '../../../shared';
import {useUnits} from '../../catalog';

/** What a line was sold or bought for, with VAT, and how much of it is back already. */
export function useLineText(kind: OrderKind): (line: ReturnableLine) => string {
  const t = useT('returns');
  const format = useFormat();
  const units = useUnits();
  return line => {
    const moved = t(`${kind}.moved`, {
      qty: units.measure(line.qty, line.unit),
      amount: format.money(quotedAmountOf(line, true)),
    });
    const back = toQuantity(exact(line.qty).minus(line.left.qty));
    if (back === '0') return moved;
    const key =
      line.left.qty === '0' ? 'editor.allReturned' : 'editor.returned';
    return `${moved} · ${t(key, {qty: format.quantity(back)})}`;
  };
}
