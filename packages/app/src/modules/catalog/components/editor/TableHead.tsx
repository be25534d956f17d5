import {
  editRows,
  liveRows,
  optionsInUse,
  rowHasValue,
  variantCountFault,
  type DraftRow,
} from '@erp/domain';
import {Checkbox, ChipRow, ChoiceField, Row, Text, useIsWide} from '@erp/ui';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {DecimalField, useFormat, useT} from '../../../../shared';
import {useEditor, useEditorStore} from './store';
import {cellFit, useRowHeight, useTableStyles} from './table';

const MOST_CHIPS = 16;

/** What the rows have in common: null where they differ, undefined where there are none. */
function shared(
  rows: DraftRow[],
  name: 'salePrice' | 'stockQty',
): string | null | undefined {
  const first = rows[0]?.[name];
  return rows.every(row => row[name] === first) ? first : null;
}

/** One row that stands for all those shown: what is typed here goes into each. */
function BulkRow({label}: {label: string}): ReactElement {
  const t = useT('catalog');
  const styles = useTableStyles();
  const store = useEditorStore();
  const scope = useEditor(state => state.scope);
  const rows = useEditor(state => state.draft.rows);
  const shown = scope ? rows.filter(row => rowHasValue(row, scope)) : rows;
  const live = shown.filter(row => row.on);
  const allOn = live.length === shown.length;
  const price = shared(live, 'salePrice');
  const stock = shared(
    live.filter(row => !row.saved),
    'stockQty',
  );
  const setAll = (edit: Parameters<typeof editRows>[2]): void =>
    store.change(draft => editRows(draft, scope, edit));

  return (
    <View style={[styles.row, styles.bulk, {minHeight: useRowHeight()}]}>
      <Row gap="xs">
        <Checkbox
          hideLabel
          label={label}
          value={allOn}
          onChange={on => {
            setAll({on});
            store.checkSoon();
          }}
        />
        <View style={styles.label}>
          <Text bold tone="primary" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {t('rows.setAtOnce')}
          </Text>
        </View>
        <DecimalField
          hideLabel
          label={`${t('fields.price')}: ${label}`}
          readOnly={price === undefined}
          value={price ?? ''}
          placeholder={price === null ? t('rows.mixed') : undefined}
          onChange={salePrice => setAll({salePrice})}
          style={styles.price}
          inputStyle={[styles.figure, cellFit('price', price)]}
        />
        {stock === undefined ? (
          <View style={styles.stock} />
        ) : (
          <DecimalField
            hideLabel
            label={`${t('fields.openingStock')}: ${label}`}
            value={stock ?? ''}
            placeholder={stock === null ? t('rows.mixed') : undefined}
            onChange={stockQty => setAll({stockQty})}
            style={styles.stock}
            inputStyle={[styles.figure, cellFit('stock', stock)]}
          />
        )}
      </Row>
    </View>
  );
}

/** The count, the choice of one value's rows, the column titles and the row that sets them all. */
export const TableHead = memo((): ReactElement => {
  const t = useT('catalog');
  const format = useFormat();
  const styles = useTableStyles();
  const wide = useIsWide();
  const store = useEditorStore();
  const options = useEditor(state => state.draft.options);
  const scope = useEditor(state => state.scope);
  const count = useEditor(state => liveRows(state.draft).length);
  const off = useEditor(state => state.draft.rows.length) - count;
  const fault = variantCountFault(count);

  const values = options.flatMap(option => option.values);
  const scopeName = values.find(value => value.key === scope)?.name;
  const choice = {
    label: t('rows.scope'),
    value: scope ?? '',
    onChange: (key: string) => store.set({scope: key || undefined}),
    options: [
      {value: '', label: t('common:all')},
      ...values.map(({key, name}) => ({value: key, label: name})),
    ],
  };
  const title = (text: string, ...style: object[]): ReactElement => (
    <Text variant="small" tone="muted" numberOfLines={1} style={style}>
      {text}
    </Text>
  );

  return (
    <View style={[styles.head, styles.edged]}>
      <Row justify="space-between" style={styles.inset}>
        <Text variant="strong" heading={2}>
          {t('variantCount', {count, figure: format.quantity(count)})}
        </Text>
        {off > 0 && (
          <Text variant="caption">
            {t('rows.offCount', {figure: format.quantity(off)})}
          </Text>
        )}
      </Row>
      {fault && (
        <Text role="alert" variant="caption" tone="error" style={styles.inset}>
          {format.wording(fault)}
        </Text>
      )}
      {optionsInUse(options).length > 1 && (
        <View style={styles.inset}>
          {values.length > MOST_CHIPS ? (
            <ChoiceField {...choice} variant="sheet" />
          ) : (
            <ChipRow {...choice} />
          )}
        </View>
      )}
      <Row aria-hidden gap="xs" justify="flex-end" style={styles.titles}>
        {wide && title(t('fields.sku'), styles.sku, styles.title)}
        {wide && title(t('fields.barcode'), styles.barcode, styles.title)}
        {title(
          `${t('fields.price')} (${format.currency})`,
          styles.price,
          styles.figure,
        )}
        {title(t('fields.stock'), styles.stock, styles.figure)}
      </Row>
      <BulkRow
        label={scopeName ? t('rows.allOf', {value: scopeName}) : t('rows.all')}
      />
    </View>
  );
});
