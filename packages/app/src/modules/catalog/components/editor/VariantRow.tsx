import {ROW_FIELDS, skuOf, type DraftRow, type RowField} from '@erp/domain';
import {
  Checkbox,
  Icon,
  IconButton,
  Row,
  Text,
  TextField,
  Touchable,
  useIsWide,
  type TextFieldProps,
} from '@erp/ui';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {DecimalField, useFormat, useT} from '../../../../shared';
import {OwnerLink} from './OwnerLink';
import {useEditor, useEditorStore} from './store';
import {cellFit, useLabelRoom, useRowHeight, useTableStyles} from './table';
import {useRowFields} from './useRowFields';

interface VariantRowProps {
  index: number;
  label: string;
}

type CellProps = Omit<TextFieldProps, 'value' | 'onChange'>;

function Cells({
  index,
  label,
  row,
}: VariantRowProps & {row: DraftRow}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const styles = useTableStyles();
  const wide = useIsWide();
  const height = useRowHeight() - 1;
  const store = useEditorStore();
  const fields = useRowFields(index, row);
  const faults = ROW_FIELDS.map(name => fields[name]).filter(f => f.error);

  /** Enter, which also ends a scanner's code, goes down the column. */
  function goDown(name: RowField): void {
    for (let at = index + 1; at < store.state.draft.rows.length; at++) {
      const input = store.inputs.get(`${name}${at}`);
      if (input) return input.focus();
    }
  }

  const cell = (name: RowField): CellProps => ({
    label: `${fields[name].label}: ${label}`,
    hideLabel: true,
    // The message would not fit under a cell, so it stands under the row.
    error: undefined,
    boxStyle: Boolean(fields[name].error) && styles.invalid,
    ...{'aria-invalid': Boolean(fields[name].error)},
    ref: input => void store.inputs.set(`${name}${index}`, input),
    blurOnSubmit: false,
    enterKeyHint: 'next',
    onSubmitEditing: () => goDown(name),
  });

  // A long name takes both lines; the SKU under it is the lesser loss.
  const isLong = label.length > useLabelRoom();
  const name = (
    <Text
      variant={isLong ? 'label' : 'body'}
      bold={row.on}
      tone={row.on ? 'plain' : 'muted'}
      numberOfLines={isLong ? 2 : 1}
    >
      {label}
    </Text>
  );
  const onHand = row.saved && format.quantity(row.saved.stockQty);
  const absence = row.saved?.archived
    ? t('common:archived')
    : t(row.saved ? 'rows.leaving' : 'rows.off');

  return (
    <View style={[styles.row, styles.edged]}>
      <Row gap="xs" style={{height}}>
        <Checkbox
          hideLabel
          label={label}
          value={row.on}
          onChange={on => store.editRow(index, {on})}
        />
        {wide || !row.on ? (
          <View style={styles.label}>{name}</View>
        ) : (
          <Touchable
            aria-label={t('rows.edit', {name: label})}
            style={styles.label}
            onPress={() => store.set({open: {index}})}
          >
            {name}
            {!isLong && (
              <Row gap="xs">
                <Icon
                  name={row.barcode ? 'barcode' : 'pencil-outline'}
                  size={14}
                  tone="primary"
                />
                <Text variant="small" tone="muted" numberOfLines={1}>
                  {skuOf(row)}
                </Text>
              </Row>
            )}
          </Touchable>
        )}
        {!row.on && <Text variant="caption">{absence}</Text>}
        {row.on && wide && (
          <>
            <TextField
              {...fields.sku}
              {...cell('sku')}
              style={styles.sku}
              inputStyle={styles.code}
            />
            <TextField
              {...fields.barcode}
              {...cell('barcode')}
              selectTextOnFocus
              style={styles.barcode}
              inputStyle={styles.code}
              trailing={
                <IconButton
                  icon="barcode-scan"
                  tabIndex={-1}
                  label={`${t('common:scan')}: ${label}`}
                  onPress={() => store.set({open: {index, scanning: true}})}
                />
              }
            />
          </>
        )}
        {row.on && (
          <DecimalField
            {...fields.salePrice}
            {...cell('salePrice')}
            style={styles.price}
            inputStyle={[
              styles.figure,
              row.salePrice !== '' && styles.own,
              cellFit('price', row.salePrice || fields.salePrice.placeholder),
            ]}
          />
        )}
        {row.on &&
          (onHand ? (
            <Text
              tone="muted"
              style={[
                styles.stock,
                styles.figure,
                styles.stored,
                cellFit('stock', onHand),
              ]}
            >
              {onHand}
            </Text>
          ) : (
            <DecimalField
              {...fields.stockQty}
              {...cell('stockQty')}
              style={styles.stock}
              inputStyle={[
                styles.figure,
                row.stockQty !== '' && styles.own,
                cellFit('stock', row.stockQty),
              ]}
            />
          ))}
      </Row>
      {faults.length > 0 && (
        <View style={styles.fault}>
          {faults.map(fault => (
            <Text key={fault.label} role="alert" variant="caption" tone="error">
              {fault.label}: {fault.error}
            </Text>
          ))}
          <OwnerLink clash={fields.clash} />
        </View>
      )}
    </View>
  );
}

export const VariantRow = memo(
  (props: VariantRowProps): ReactElement | null => {
    const row = useEditor(state => state.draft.rows[props.index]);
    return row ? <Cells {...props} row={row} /> : null;
  },
);
