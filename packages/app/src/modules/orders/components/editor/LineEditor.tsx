import type {OrderEditing} from '@erp/client';
import {
  isGoods,
  itemName,
  variantLabel,
  type EntryLine,
  type Item,
} from '@erp/domain';
import {Flow, Icon, Row, size, Text, Touchable} from '@erp/ui';
import {omit} from 'es-toolkit';
import {memo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat, useT} from '../../../../shared';
import {useUnits} from '../../../catalog';
import {ArchivedMark} from '../ArchivedMark';
import {useItemText} from '../picker/useItemText';
import {FigureCard, type RowProps} from './FigureCard';
import {PriceNotes} from './PriceNotes';
import {ServiceSheet} from './ServiceSheet';
import {useEditing, usePricing} from './useEditing';

interface LineProps extends RowProps {
  line: EntryLine;
  /** Its group's card above it has the product's name. */
  isGrouped: boolean;
}

function Availability({
  editing,
  item,
}: {
  editing: OrderEditing;
  item: Item;
}): ReactElement {
  const t = useT('orders');
  const {quantity} = useFormat();
  const itemText = useItemText(usePricing(editing));
  const limit = useEditing(
    editing,
    () => editing.shortagesOf([item])[0]?.available,
  );
  return limit === undefined ? (
    <Text variant="caption">{itemText.stockOf([item]).text}</Text>
  ) : (
    <Text variant="label" tone="error">
      {t('line.short', {qty: quantity(limit)})}
    </Text>
  );
}

function GoodsLine({
  line,
  item,
  isGrouped,
  ...row
}: LineProps & {item: Item}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const {editing, goodsMoved} = row;
  const unit = useUnits().nameOf(item.product.unit);
  const isBelowCost = useEditing(editing, state =>
    state.belowCost.has(line.id),
  );
  const variant = variantLabel(item) || item.variant.sku;
  return (
    <FigureCard
      {...row}
      testID="order-line"
      name={itemName(item)}
      unit={unit}
      amount={line.amount}
      typed={omit(line.typed, [goodsMoved ? 'qty' : 'vatRate'])}
      faults={line.faults}
      onType={(name, text) => editing.type(line.id, name, text)}
      notes={
        !isGrouped && (
          <PriceNotes
            editing={editing}
            productId={item.product.id}
            lines={[line]}
          />
        )
      }
      removes={goodsMoved ? undefined : [line.id]}
    >
      <Text variant="strong" numberOfLines={2}>
        {isGrouped ? variant : item.product.name}
      </Text>
      <Flow>
        {!isGrouped && <Text variant="label">{variant}</Text>}
        {goodsMoved ? (
          <Text variant="caption">{`${format.quantity(line.qty)} ${unit}`}</Text>
        ) : (
          <Availability editing={editing} item={item} />
        )}
        {isBelowCost && (
          <Text variant="label" tone="caution">
            {t('line.belowCost')}
          </Text>
        )}
      </Flow>
      <ArchivedMark item={item} />
    </FigureCard>
  );
}

function ServiceLine({
  line,
  ...row
}: RowProps & {line: EntryLine}): ReactElement {
  const t = useT('orders');
  const {percent} = useFormat();
  const [changing, setChanging] = useState(false);
  const {editing} = row;
  const name = line.description ?? '';
  return (
    <FigureCard
      {...row}
      testID="order-line"
      name={name}
      amount={line.amount}
      typed={omit(line.typed, ['vatRate'])}
      faults={line.faults}
      onType={(field, text) => editing.type(line.id, field, text)}
      removes={[line.id]}
    >
      <Touchable
        aria-label={`${t('actions.edit')}: ${name}`}
        style={styles.service}
        onPress={() => setChanging(true)}
      >
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Row gap="xs">
          <Text variant="caption">
            {`${t('service.name')} · ${t('totals.vatAt', {rate: percent(line.vatRate)})}`}
          </Text>
          <Icon name="pencil-outline" size={16} />
        </Row>
      </Touchable>
      {changing && (
        <ServiceSheet
          editing={editing}
          line={line}
          onClose={() => setChanging(false)}
        />
      )}
    </FigureCard>
  );
}

/** Follows its own line only, so a keystroke redraws no other. */
export const LineEditor = memo(function MemoLineEditor({
  id,
  isGrouped,
  ...row
}: Omit<LineProps, 'line'> & {id: string}): ReactElement | null {
  const line = useEditing(row.editing, state => state.linesById.get(id));
  const item = useEditing(row.editing, ({items}) =>
    items.get(line?.variantId ?? ''),
  );
  if (line && !isGoods(line)) return <ServiceLine {...row} line={line} />;
  return line && item ? (
    <GoodsLine {...row} {...{line, item, isGrouped}} />
  ) : null;
});

const styles = StyleSheet.create({
  service: {minHeight: size.target, justifyContent: 'center'},
});
