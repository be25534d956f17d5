import type {OrderEditing} from '@erp/client';
import {LINE_FIELDS, type EntryLine, type LineField} from '@erp/domain';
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
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type {TextInput} from 'react-native';
import {
  DecimalField,
  DecimalStepper,
  useFormat,
  useT,
} from '../../../../shared';
import {useChainedDiscount} from './useChainedDiscount';
import {useEditing} from './useEditing';

/** What the list tells each of its rows. */
export interface RowProps {
  editing: OrderEditing;
  goodsMoved: boolean;
  /** Name, fields and amount fit on one row. */
  roomy: boolean;
  /** It was just added or raised. */
  marked: boolean;
  /** Puts the cursor in the quantity whenever it changes to a new number. */
  focusTurn?: number;
  /** Enter in any field. */
  onDone: () => void;
}

interface FigureCardProps
  extends RowProps, Pick<EntryLine, 'amount' | 'faults'> {
  testID: string;
  /** For screen readers and the toast. */
  name: string;
  unit?: string;
  /** The fields to show, with their texts. Null is one whose lines differ. */
  typed: Partial<Record<LineField, string | null>>;
  onType: (name: LineField, text: string) => void;
  onFieldFocus?: (name: LineField) => void;
  /** The lines that its bin removes, if it has one. */
  removes: string[] | undefined;
  isGroup?: boolean;
  /** Under the fields. */
  notes?: ReactNode;
  /** Says what it is. */
  children: ReactNode;
}

/** On its way to a good figure, as "0" is to "0,5". */
const isUnfinished = (text: string): boolean => /^(0|[.,]?)$/.test(text);

/** The card of a line, or of a group of lines. */
export function FigureCard({
  editing,
  roomy,
  marked,
  focusTurn,
  onDone,
  testID,
  name,
  unit,
  amount,
  typed,
  faults,
  onType,
  onFieldFocus,
  removes,
  isGroup,
  notes,
  children,
}: FigureCardProps): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const styles = useStyles();
  const withVat = useEditing(editing, ({entry}) => entry.pricesIncludeVat);
  const [focused, setFocused] = useState<LineField>();
  const quantity = useRef<TextInput>(null);
  useEffect(() => {
    if (focusTurn) quantity.current?.focus();
  }, [focusTurn]);
  const textOf = (each: LineField): string => typed[each] ?? '';
  const chained = useChainedDiscount(textOf('discountPct'), text =>
    onType('discountPct', text),
  );

  const faulty = LINE_FIELDS.filter(
    each => faults[each] && !(each === focused && isUnfinished(textOf(each))),
  );
  const fieldOf = (
    each: LineField,
  ): Omit<TextFieldProps, 'onChange' | 'onChangeText'> & {
    value: string;
    onChange: (text: string) => void;
  } => ({
    ...(each === 'discountPct' && {...chained.field, placeholder: '0'}),
    ...(typed[each] === null && {placeholder: t('group.mixed')}),
    label: `${t(`line.${each}`)}: ${name}`,
    hideLabel: true,
    value: textOf(each),
    onChange: text => onType(each, text),
    onFocus() {
      setFocused(each);
      onFieldFocus?.(each);
      if (each === 'discountPct') chained.field.onFocus();
    },
    onBlur: () => setFocused(undefined),
    onSubmitEditing: onDone,
    blurOnSubmit: !roomy,
    boxStyle: faulty.includes(each) && styles.faulty,
    ...{'aria-invalid': faulty.includes(each)},
  });
  const caption = (text: string): ReactElement => (
    <Text aria-hidden variant="small" tone="muted" numberOfLines={1}>
      {text}
    </Text>
  );
  const figure = (each: LineField, title: string): ReactNode =>
    typed[each] !== undefined && (
      <Column
        gap="none"
        style={[
          each === 'unitPrice' ? styles.price : styles.percent,
          {minWidth: figureWidth(textOf(each)) + 2 * space.sm + 2},
        ]}
      >
        {caption(title)}
        <DecimalField {...fieldOf(each)} inputStyle={styles.figure} />
      </Column>
    );

  function remove(ids: string[]): void {
    const undo = editing.remove(...ids);
    showToast({
      tone: 'neutral',
      message: t('editor.removed', {name}),
      action: {label: t('common:undo'), onPress: undo},
    });
  }

  const fields = (
    <Row wrap={!roomy} align="flex-start" style={roomy && styles.fields}>
      {isGroup && roomy && <Column style={styles.noQty} />}
      {typed.qty !== undefined && (
        <Column gap="none" style={styles.qty}>
          {caption(unit ? `${t('line.qty')} (${unit})` : t('line.qty'))}
          <DecimalStepper {...fieldOf('qty')} ref={quantity} min="1" />
        </Column>
      )}
      {figure(
        'unitPrice',
        withVat
          ? t('line.withVat')
          : `${t('line.unitPrice')} (${format.currency})`,
      )}
      {figure('discountPct', `${t('line.discountPct')} %`)}
      {figure('vatRate', `${t('line.vatRate')} %`)}
    </Row>
  );
  return (
    <Card
      testID={testID}
      style={[styles.card, isGroup && styles.group, marked && styles.marked]}
    >
      <Row>
        <Column grow gap="none">
          {children}
        </Column>
        {roomy && fields}
        <Text variant="strong" align="right" style={roomy && styles.amount}>
          {format.money(amount)}
        </Text>
        {removes && (
          <IconButton
            icon="trash-can-outline"
            label={`${t('common:remove')}: ${name}`}
            style={styles.remove}
            onPress={() => remove(removes)}
          />
        )}
      </Row>
      {!roomy && fields}
      {chained.aid}
      {notes}
      {faulty.map(each => (
        <Text key={each} role="alert" variant="caption" tone="error">
          {`${t(`line.${each}`)}: ${format.wording(faults[each]!)}`}
        </Text>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(palette => ({
  card: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
  group: {backgroundColor: palette.tones.primary.tint},
  marked: {boxShadow: `0 0 0 2px ${palette.tones.primary.fill}`},
  fields: {minWidth: 350},
  qty: {flexGrow: 1},
  // Keeps a group's fields above those of its lines.
  noQty: {flexGrow: 1, width: 138},
  price: {flexGrow: 3, width: 80},
  percent: {flexGrow: 1, width: 66},
  figure: {paddingHorizontal: space.sm, textAlign: 'right'},
  faulty: {borderColor: palette.tones.error.solid},
  amount: {minWidth: 96},
  remove: {marginHorizontal: -space.sm, marginLeft: -space.xs},
}));
