import {
  assortmentOf,
  exact,
  itemsWith,
  itemWithCode,
  lineAmountOf,
  listPriceOf,
  liveItemsOf,
  readQuantity,
  sumOf,
  toAmount,
  toQuantity,
  variantLabel,
  type AssortmentRow,
  type Decimal,
  type ItemPick,
  type OptionValues,
  type OrderPricing,
  type ProductWithVariants,
} from '@erp/domain';
import {
  Button,
  Column,
  Notice,
  Row,
  showToast,
  SegmentedControl,
  Text,
  useIsWide,
  VirtualList,
} from '@erp/ui';
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  DecimalStepper,
  definePreference,
  GuardedSheet,
  ScanTarget,
  useLeaveGuard,
  useFormat,
  useT,
} from '../../../../shared';
import {thumbnailOf, useUnits} from '../../../catalog';
import {AssortmentRowView, raisedBy, type Cells} from './AssortmentRowView';
import {OptionChooser} from './OptionChooser';
import {useItemText} from './useItemText';

const lastMode = definePreference('variantPicker', ['single', 'grid']);
/** Past this many variants the grid draws only the rows in view. */
const LARGE_GRID = 60;
const PHOTO_SIDE = 72;

interface VariantSheetProps {
  product: ProductWithVariants;
  /** What one variant's quantity starts at. Any but 1 asks for that mode. */
  qty: Decimal;
  pricing: OrderPricing;
  offers: OrderPricing['offers'];
  /** The customer's standing discount. */
  discountPct: number;
  onAdd: (picks: ItemPick[]) => void;
  onClose: () => void;
}

/** Takes one variant by its options, or a whole assortment in a grid. */
export function VariantSheet({
  product,
  qty: startQty,
  pricing: ofOrder,
  offers,
  discountPct,
  onAdd,
  onClose,
}: VariantSheetProps): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const units = useUnits();
  const pricing = useMemo(() => ({...ofOrder, offers}), [ofOrder, offers]);
  const itemText = useItemText(pricing);
  const wide = useIsWide();
  const [mode, setMode] = useState(
    startQty !== '1' ? 'single' : wide ? 'grid' : lastMode.get(),
  );
  const [chosen, setChosen] = useState<OptionValues>({});
  const [single, setSingle] = useState(startQty);
  const [cells, setCells] = useState<Cells>({});
  const rows = useMemo(() => assortmentOf(product), [product]);

  const matching = mode === 'single' ? itemsWith(product, chosen) : [];
  const only = matching.length === 1 ? matching[0] : undefined;
  const inGrid = liveItemsOf(product).flatMap(item => {
    const text = cells[item.variant.id];
    return text ? {item, ...readQuantity(text, product.unit)} : [];
  });
  const alone =
    only && single
      ? {item: only, ...readQuantity(single, product.unit)}
      : undefined;
  // What is typed in the grid counts in either mode.
  const entries = alone ? [...inGrid, alone] : inGrid;
  const picks = entries.filter(({qty}) => exact(qty).gt(0));
  const faulty = entries.find(entry => entry.fault);
  const ready = picks.length > 0 && !faulty;
  const net = sumOf(
    picks.map(({item, qty}) =>
      lineAmountOf({
        qty,
        unitPrice: listPriceOf(item, pricing),
        discountPct,
      }),
    ),
  );

  // Stable, so that typing in one cell draws no other.
  const latest = useRef(() => {});
  useLayoutEffect(() => {
    latest.current = () => ready && onAdd(picks);
  });
  const submit = useCallback(() => latest.current(), []);
  const change = useCallback(
    (changed: Cells) => setCells(before => ({...before, ...changed})),
    [],
  );
  const raise = (id: string, qty: Decimal): void =>
    setCells(before => ({...before, [id]: raisedBy(qty, before[id])}));

  function scan(code: string): void {
    const item = itemWithCode(liveItemsOf(product), code);
    if (item) return raise(item.variant.id, '1');
    showToast({
      tone: 'error',
      message: t('variants.otherCode', {code, name: product.name}),
    });
  }

  function switchTo(next: typeof mode): void {
    if (next === 'grid' && alone && !alone.fault && single !== '1') {
      raise(alone.item.variant.id, alone.qty);
      setChosen({});
      setSingle('1');
    }
    setMode(next);
    lastMode.set(next);
  }

  const dirty = single !== startQty || inGrid.length > 0;
  const guard = useLeaveGuard(dirty);
  const drawRow = (row: AssortmentRow, index: number): ReactElement => (
    <AssortmentRowView
      key={row.key}
      {...{row, cells, pricing}}
      autoFocus={wide && index === 0 && entries.length === 0}
      onChange={change}
      onSubmit={submit}
    />
  );

  const large = mode === 'grid' && product.variants.length > LARGE_GRID;
  const hint = <Text variant="caption">{t('variants.gridHint')}</Text>;
  const stock = itemText.stockOf(matching);
  return (
    <GuardedSheet
      dirty={dirty}
      title={product.name}
      subtitle={product.sku}
      onClose={onClose}
      fill={large}
      header={
        <SegmentedControl<typeof mode>
          label={t('variants.how')}
          value={mode}
          options={[
            {value: 'single', label: t('variants.single'), icon: 'tag-outline'},
            {value: 'grid', label: t('variants.grid'), icon: 'grid'},
          ]}
          onChange={switchTo}
        />
      }
      footer={
        <>
          <Column gap="none" grow={Boolean(faulty)} style={styles.sum}>
            {faulty?.fault ? (
              <Text role="alert" variant="caption" tone="error">
                {`${variantLabel(faulty.item)}: ${format.wording(faulty.fault)}`}
              </Text>
            ) : (
              <>
                <Text variant="small" tone="muted">
                  {units.measure(
                    toQuantity(sumOf(picks.map(pick => pick.qty))),
                    product.unit,
                  )}
                </Text>
                <Text variant="title">{format.money(toAmount(net))}</Text>
              </>
            )}
          </Column>
          <Button
            grow
            icon="plus"
            label={t('common:add')}
            disabled={!ready}
            onPress={submit}
          />
        </>
      }
    >
      <ScanTarget onScan={scan}>
        {mode === 'single' ? (
          <>
            <Row align="flex-start">
              <Column grow>
                <OptionChooser
                  product={product}
                  chosen={only?.variant.options ?? chosen}
                  marksSoldOut={pricing.kind === 'sales'}
                  onChange={setChosen}
                />
              </Column>
              {product.photos.length > 0 && (
                <Column style={styles.photo}>
                  {thumbnailOf(
                    product,
                    PHOTO_SIDE,
                    only?.variant.options ?? chosen,
                  )}
                </Column>
              )}
            </Row>
            <Row wrap justify="space-between">
              <Text variant="strong">{itemText.priceOf(matching)}</Text>
              <Text variant="label" tone={stock.tone}>
                {stock.text}
              </Text>
            </Row>
            <DecimalStepper
              label={t('line.qty')}
              min="1"
              value={single}
              hint={only ? only.variant.sku : t('variants.chooseEach')}
              onChange={setSingle}
              onSubmitEditing={submit}
            />
            {inGrid.length > 0 && (
              <Notice
                icon="grid"
                message={t('variants.withGrid', {
                  picks: inGrid
                    .map(
                      ({item, qty}) =>
                        `${format.quantity(qty)} × ${variantLabel(item)}`,
                    )
                    .join(', '),
                })}
              />
            )}
          </>
        ) : large ? (
          <VirtualList
            items={rows}
            keyOf={row => row.key}
            renderItem={drawRow}
            extraData={cells}
            footer={hint}
            clearFab={false}
            empty={{message: t('common:noMatches')}}
          />
        ) : (
          <Column gap="xs">
            {rows.map(drawRow)}
            {hint}
          </Column>
        )}
      </ScanTarget>
      {guard.sheet}
    </GuardedSheet>
  );
}

const styles = StyleSheet.create({
  // Kept for a colour without a photo, so that the chips stay where they are.
  photo: {width: PHOTO_SIDE},
  sum: {minWidth: '40%'},
});
