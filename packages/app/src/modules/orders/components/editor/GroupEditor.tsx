import {
  sumOf,
  toAmount,
  toQuantity,
  type EntryLine,
  type GroupRow,
  type LineField,
} from '@erp/domain';
import {Column, Flow, Icon, size, space, Text, Touchable} from '@erp/ui';
import {memo, useMemo, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useT} from '../../../../shared';
import {useUnits} from '../../../catalog';
import {FigureCard, type RowProps} from './FigureCard';
import {PriceNotes} from './PriceNotes';
import {useEditing, useLines} from './useEditing';

/** What a field holds if all the lines agree in it, and otherwise null. */
function sharedText(lines: EntryLine[], name: LineField): string | null {
  const [first] = lines;
  const agree =
    first &&
    (lines.every(line => line.typed[name] === first.typed[name]) ||
      lines.every(line => line[name] === first[name]));
  return agree ? first.typed[name] : null;
}

/** A product's variants as one, with one price and one discount to set. */
export const GroupEditor = memo(function MemoGroupEditor({
  group: {id, lineIds, isOpen},
  ...row
}: RowProps & {group: GroupRow}): ReactElement | null {
  const t = useT('orders');
  const units = useUnits();
  const {editing, goodsMoved} = row;
  const lines = useLines(editing, lineIds);
  const known = useEditing(editing, state => state.items);
  const items = useMemo(
    () => lines.flatMap(line => known.get(line.variantId ?? '') ?? []),
    [lines, known],
  );
  // What the order holds already counts towards its shortages.
  useEditing(
    editing,
    ({order}) => order?.status === 'confirmed' && order.version,
  );
  const short = goodsMoved ? 0 : editing.shortagesOf(items).length;
  const isBelowCost = useEditing(editing, state =>
    lineIds.some(each => state.belowCost.has(each)),
  );
  const mixed = useRef<Partial<Record<LineField, Map<string, string>>>>({});
  const product = items[0]?.product;
  if (!product) return null;

  /** Emptying a mixed field gives each line its own text back, as a scan into it must. */
  function type(name: LineField, text: string): void {
    if (sharedText(lines, name) === null) {
      mixed.current[name] = new Map(
        lines.map(line => [line.id, line.typed[name]]),
      );
    }
    const own = text === '' ? mixed.current[name] : undefined;
    const members = new Set(lineIds);
    if (name !== 'qty')
      editing.typeEach(name, line =>
        members.has(line.id) ? (own?.get(line.id) ?? text) : undefined,
      );
  }

  const name = t('group.name', {name: product.name});
  const qty = toQuantity(sumOf(lines.map(line => line.qty)));
  return (
    <FigureCard
      {...row}
      isGroup
      testID="order-group"
      name={name}
      amount={toAmount(sumOf(lines.map(line => line.amount)))}
      typed={{
        unitPrice: sharedText(lines, 'unitPrice'),
        discountPct: sharedText(lines, 'discountPct'),
      }}
      faults={
        isOpen ? {} : Object.assign({}, ...lines.map(line => line.faults))
      }
      onType={type}
      onFieldFocus={field => delete mixed.current[field]}
      notes={<PriceNotes editing={editing} productId={id} lines={lines} />}
      removes={goodsMoved ? undefined : lineIds}
    >
      <Touchable
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => editing.open(id, !isOpen)}
      >
        <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} tone="primary" />
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {product.name}
          </Text>
          <Flow>
            <Text variant="caption">
              {`${t('lineCount', {count: lines.length})} · ${units.measure(qty, product.unit)}`}
            </Text>
            {short > 0 && (
              <Text variant="label" tone="error">
                {t('group.short', {count: short})}
              </Text>
            )}
            {isBelowCost && (
              <Text variant="label" tone="caution">
                {t('line.belowCost')}
              </Text>
            )}
          </Flow>
        </Column>
      </Touchable>
    </FigureCard>
  );
});

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    marginLeft: -space.xs,
  },
});
