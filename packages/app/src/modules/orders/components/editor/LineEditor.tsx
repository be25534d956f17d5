import type {OrderEditing} from '@erp/client';
import {
  itemName,
  LINE_FIELDS,
  variantLabel,
  type EntryLine,
  type Item,
  type LineField,
} from '@erp/domain';
import {
  Card,
  Column,
  figureWidth,
  IconButton,
  makeStyles,
  Row,
  showToast,
  space,
  Text,
  type TextFieldProps,
} from '@erp/ui';
import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {
  DecimalField,
  DecimalStepper,
  useFormat,
  useT,
} from '../../../../shared';
import {useUnits} from '../../../catalog';
import {ArchivedMark} from '../ArchivedMark';
import {useItemText} from '../picker/useItemText';
import {useEditing} from './useEditing';

interface LineEditorProps {
  editing: OrderEditing;
  id: string;
  goodsMoved: boolean;
  /** Name, fields and net fit on one row. */
  roomy: boolean;
  /** It was just added or raised. */
  marked: boolean;
  /** Puts the cursor in the quantity whenever it changes to a new number. */
  focusTurn?: number;
  /** Enter in any field. */
  onDone: () => void;
}

/** On its way to a good figure, as "0" is to "0,5". */
const isUnfinished = (text: string): boolean => /^(0|[.,]?)$/.test(text);

function Availability({
  editing,
  item,
}: {
  editing: OrderEditing;
  item: Item;
}): ReactElement {
  const t = useT('orders');
  const {quantity} = useFormat();
  const itemText = useItemText(editing.state.kind);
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

function LineCard({
  editing,
  line,
  item,
  goodsMoved,
  roomy,
  marked,
  focusTurn,
  onDone,
}: LineEditorProps & {line: EntryLine; item: Item}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const units = useUnits();
  const styles = useStyles();
  const [focused, setFocused] = useState<LineField>();
  const quantity = useRef<TextInput>(null);
  useEffect(() => {
    if (focusTurn) quantity.current?.focus();
  }, [focusTurn]);

  const name = itemName(item);
  const unit = units.nameOf(item.product.unit);
  const faulty = LINE_FIELDS.filter(
    each =>
      line.faults[each] &&
      !(each === focused && isUnfinished(line.typed[each])),
  );
  const fieldOf = (
    each: LineField,
  ): Omit<TextFieldProps, 'onChange' | 'onChangeText'> & {
    value: string;
    onChange: (text: string) => void;
  } => ({
    label: `${t(`line.${each}`)}: ${name}`,
    hideLabel: true,
    value: line.typed[each],
    onChange: text => editing.type(line.id, each, text),
    onFocus: () => setFocused(each),
    onBlur: () => setFocused(undefined),
    onSubmitEditing: onDone,
    blurOnSubmit: !roomy,
    boxStyle: faulty.includes(each) && styles.faulty,
    ...{'aria-invalid': faulty.includes(each)},
  });
  const fitting = (each: LineField): {minWidth: number} => ({
    minWidth: figureWidth(line.typed[each]) + 2 * space.sm + 2,
  });
  const caption = (text: string): ReactElement => (
    <Text aria-hidden variant="small" tone="muted" numberOfLines={1}>
      {text}
    </Text>
  );

  function remove(): void {
    const undo = editing.remove(line.id);
    showToast({
      tone: 'neutral',
      message: t('editor.removed', {name}),
      action: {label: t('common:undo'), onPress: undo},
    });
  }

  const fields = (
    <Row wrap={!roomy} align="flex-start" style={roomy && styles.fields}>
      {!goodsMoved && (
        <Column gap="none" style={styles.qty}>
          {caption(`${t('line.qty')} (${unit})`)}
          <DecimalStepper {...fieldOf('qty')} ref={quantity} min="1" />
        </Column>
      )}
      <Column gap="none" style={[styles.price, fitting('unitPrice')]}>
        {caption(`${t('line.unitPrice')} (${format.currency})`)}
        <DecimalField {...fieldOf('unitPrice')} inputStyle={styles.figure} />
      </Column>
      <Column gap="none" style={[styles.discount, fitting('discountPct')]}>
        {caption(`${t('line.discountPct')} %`)}
        <DecimalField
          {...fieldOf('discountPct')}
          placeholder="0"
          inputStyle={styles.figure}
        />
      </Column>
      {goodsMoved && (
        <Column gap="none" style={[styles.discount, fitting('vatRate')]}>
          {caption(`${t('line.vatRate')} %`)}
          <DecimalField {...fieldOf('vatRate')} inputStyle={styles.figure} />
        </Column>
      )}
    </Row>
  );
  return (
    <Card testID="order-line" style={[styles.card, marked && styles.marked]}>
      <Row>
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {item.product.name}
          </Text>
          <Row wrap gap="none">
            <Text variant="label" style={styles.variant}>
              {variantLabel(item) || item.variant.sku}
            </Text>
            {goodsMoved ? (
              <Text variant="caption">{`${format.quantity(line.qty)} ${unit}`}</Text>
            ) : (
              <Availability editing={editing} item={item} />
            )}
          </Row>
          <ArchivedMark item={item} />
        </Column>
        {roomy && fields}
        <Text variant="strong" align="right" style={roomy && styles.net}>
          {format.money(line.amount)}
        </Text>
        {!goodsMoved && (
          <IconButton
            icon="trash-can-outline"
            label={`${t('common:remove')}: ${name}`}
            style={styles.remove}
            onPress={remove}
          />
        )}
      </Row>
      {!roomy && fields}
      {faulty.map(each => (
        <Text key={each} role="alert" variant="caption" tone="error">
          {`${t(`line.${each}`)}: ${format.wording(line.faults[each]!)}`}
        </Text>
      ))}
    </Card>
  );
}

/** Follows its own line only, so a keystroke redraws no other. */
export const LineEditor = memo(function MemoLineEditor(
  props: LineEditorProps,
): ReactElement | null {
  const {editing, id} = props;
  const line = useEditing(editing, ({entry}) =>
    entry.lines.find(each => each.id === id),
  );
  const item = useEditing(editing, ({items}) =>
    items.get(line?.variantId ?? ''),
  );
  return line && item ? <LineCard {...props} line={line} item={item} /> : null;
});

const useStyles = makeStyles(palette => ({
  card: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
  marked: {boxShadow: `0 0 0 2px ${palette.tones.primary.fill}`},
  variant: {marginRight: space.sm},
  fields: {minWidth: 350},
  qty: {flexGrow: 1},
  price: {flexGrow: 3, width: 80},
  discount: {flexGrow: 1, width: 66},
  figure: {paddingHorizontal: space.sm, textAlign: 'right'},
  faulty: {borderColor: palette.tones.error.solid},
  net: {minWidth: 96},
  remove: {marginHorizontal: -space.sm, marginLeft: -space.xs},
}));
