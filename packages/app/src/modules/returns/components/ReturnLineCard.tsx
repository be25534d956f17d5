import {
  readQuantity,
  readTypedReturn,
  type OrderKind,
  type ReturnableLine,
  type TypedReturn,
} from '@erp/domain';
import {Card, Chip, Column, Row, space, Text} from '@erp/ui';
import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {DecimalField, DecimalStepper, useFormat, useT} from '../../../shared';
import {useLineText} from '../data/useLineText';

/** A name and a note, with a count beside them and any fault below. */
export function CountedRow({
  title,
  note,
  error,
  children,
  ...stepper
}: {
  title: string;
  note: string;
  error?: string;
  children?: ReactNode;
  label: string;
  value: string;
  min?: string;
  max?: string;
  onChange: (text: string) => void;
}): ReactElement {
  return (
    <>
      <Row wrap justify="flex-end">
        <Column gap="none" style={styles.name}>
          <Text bold>{title}</Text>
          <Text variant="caption">{note}</Text>
        </Column>
        {stepper.max !== '0' || stepper.value !== '0' ? (
          <DecimalStepper hideLabel style={styles.stepper} {...stepper} />
        ) : null}
        {children}
      </Row>
      {error && (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      )}
    </>
  );
}

interface ReturnLineCardProps {
  kind: OrderKind;
  line: ReturnableLine;
  typed: TypedReturn | undefined;
  withVat: boolean;
  onType: (lineId: string, edits: TypedReturn) => void;
  onExchange?: (line: ReturnableLine) => void;
}

export const ReturnLineCard = memo(function MemoReturnLineCard({
  kind,
  line,
  typed = {},
  withVat,
  onType,
  onExchange,
}: ReturnLineCardProps): ReactElement {
  const t = useT('returns');
  const format = useFormat();
  const lineText = useLineText(kind);
  const {id, description: name, left} = line;
  const {picks, faults} = readTypedReturn(line, typed);
  const errorOf = (key: keyof TypedReturn): string | undefined =>
    faults[key] && format.wording(faults[key]);
  const {qty} = readQuantity(typed.qty ?? '');
  const hasGoods = qty !== '0' && line.variantId !== null;
  const named = (label: string): {label: string; 'aria-label': string} => ({
    label,
    'aria-label': `${label}: ${name}`,
  });
  const toggle = (
    key: keyof TypedReturn,
    first: string,
  ): {selected: boolean; onPress: () => void} => ({
    selected: typed[key] !== undefined,
    onPress: () =>
      onType(id, {[key]: typed[key] === undefined ? first : undefined}),
  });
  return (
    <Card
      testID="return-line"
      tone={picks.length > 0 ? 'caution' : 'neutral'}
      style={styles.card}
    >
      <CountedRow
        title={name}
        note={lineText(line)}
        label={`${t('editor.qty')}: ${name}`}
        value={typed.qty ?? '0'}
        max={left.qty}
        error={errorOf('qty')}
        onChange={text => onType(id, {qty: text})}
      />
      {left.qty !== '0' && (
        <Row wrap gap="xs">
          {onExchange && line.variantId && (
            <Chip
              {...named(t('exchange.action'))}
              onPress={() => onExchange(line)}
            />
          )}
          <Chip
            {...named(t('editor.priceDifference'))}
            {...toggle('amount', '')}
          />
          {hasGoods && (
            <Chip
              {...named(t(`${kind}.damaged`))}
              {...toggle('damaged', qty)}
            />
          )}
        </Row>
      )}
      {hasGoods && typed.damaged !== undefined && (
        <CountedRow
          title={t(`${kind}.damaged`)}
          note={t(`${kind}.damagedHint`)}
          label={`${t(`${kind}.damaged`)}: ${name}`}
          value={typed.damaged}
          max={qty}
          error={errorOf('damaged')}
          onChange={damaged => onType(id, {damaged})}
        />
      )}
      {typed.amount !== undefined && (
        <DecimalField
          autoFocus={typed.amount === ''}
          label={t(withVat ? 'editor.withVat' : 'editor.withoutVat')}
          suffix={format.currency}
          value={typed.amount}
          error={errorOf('amount')}
          onChange={amount => onType(id, {amount})}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingLeft: space.lg, paddingRight: space.md},
  name: {flexGrow: 1, width: 110},
  stepper: {minWidth: 148},
});
