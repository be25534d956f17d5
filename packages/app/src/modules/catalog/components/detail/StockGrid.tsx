import {
  differingPriceOf,
  optionsKey,
  optionValue,
  type OptionValues,
  type Variant,
} from '@erp/domain';
import {
  ChipRow,
  figureWidth,
  makeStyles,
  radius,
  Text,
  Touchable,
  usePalette,
} from '@erp/ui';
import {uniq} from 'es-toolkit';
import {useMemo, useState, type ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {OptionGrid} from './OptionGrid';
import {
  useLongestFigures,
  useVariantFigures,
  type VariantViewProps,
} from './variant-figures';

/** The first two options as a table, and a third as chips above it. */
export function StockGrid({
  product,
  variants,
  selectedId,
  onSelect,
}: VariantViewProps): ReactElement | null {
  const t = useT('catalog');
  const styles = useStyles();
  const {tones} = usePalette();
  const figuresOf = useVariantFigures();
  const longest = useLongestFigures(variants);
  const [layer, setLayer] = useState<{value: string; selectedId?: string}>();
  const byOptions = useMemo(
    () => new Map(variants.map(each => [optionsKey(each.options), each])),
    [variants],
  );
  const {money} = useFormat();
  const priceWidths = useMemo(
    () =>
      uniq(
        variants.flatMap(variant => differingPriceOf({product, variant}) ?? []),
      ).map(price => figureWidth(money(price), 12)),
    [product, variants, money],
  );

  const [first, second, third] = product.options;
  if (!first || !second) return null;
  // A phone fits few columns, and short titles such as sizes fit best.
  const width = ({values}: typeof first): number =>
    values.reduce((sum, value) => sum + Math.max(6, value.length), 0);
  const [across, down] =
    width(first) <= width(second) ? [first, second] : [second, first];

  // The chips follow the selected variant until one of them is tapped.
  const selected = variants.find(variant => variant.id === selectedId);
  const layerValue =
    third &&
    ((layer?.selectedId === selectedId && layer?.value) ||
      (optionValue(selected?.options ?? {}, third.name) ??
        layer?.value ??
        third.values[0]));
  const fixed: OptionValues =
    third && layerValue ? {[third.name]: layerValue} : {};

  function cell(variant: Variant | undefined): ReactElement {
    if (!variant) {
      return (
        <Text aria-hidden tone="muted" align="center">
          –
        </Text>
      );
    }
    const figures = figuresOf({product, variant});
    const {tone} = figures;
    return (
      <Touchable
        aria-label={figures.spoken}
        {...(variant === selected && {'aria-current': true})}
        onPress={() => onSelect(variant)}
        style={[
          styles.cell,
          {backgroundColor: tones[tone].tint},
          variant === selected && styles.selected,
        ]}
      >
        <Text variant="strong" tone={tone} numberOfLines={1}>
          {figures.available}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {figures.onHand} / {figures.reserved}
        </Text>
        {figures.price && (
          <Text variant="small" bold numberOfLines={1}>
            {figures.price}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <>
      {third && (
        <ChipRow
          label={third.name}
          options={third.values.map(value => ({value, label: value}))}
          value={layerValue}
          onChange={value => setLayer({value, selectedId})}
        />
      )}
      <OptionGrid
        rows={down.values}
        columns={across.values}
        tall={priceWidths.length > 0}
        figureRoom={Math.max(
          ...priceWidths,
          figureWidth(longest.available),
          figureWidth(`${longest.onHand} / ${longest.reserved}`, 12),
        )}
        renderCell={(row, column) =>
          cell(
            byOptions.get(
              optionsKey({...fixed, [down.name]: row, [across.name]: column}),
            ),
          )
        }
      />
      <Text variant="caption">{t('detail.legend')}</Text>
    </>
  );
}

const useStyles = makeStyles(palette => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  selected: {borderColor: palette.tones.primary.solid},
}));
