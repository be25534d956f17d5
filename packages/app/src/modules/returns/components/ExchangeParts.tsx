import {
  itemName,
  liveItemsOf,
  quotedAmountOf,
  readQuantity,
  sumOf,
  toAmount,
  withLineVat,
  type Item,
} from '@erp/domain';
import {IconButton, Section, Sheet} from '@erp/ui';
import type {ReactElement} from 'react';
import {useRecord} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useItemSearch, VariantPicker} from '../../catalog';
import type {ReturnEntry} from '../data/useReturnEntry';
import {CountedRow} from './ReturnLineCard';

interface PickerProps {
  onPick: (item: Item) => void;
  onClose: () => void;
}

function AnyItemSheet({onPick, onClose}: PickerProps): ReactElement {
  const t = useT('returns');
  const search = useItemSearch(
    {label: t('find.search'), noProducts: t('find.noProducts')},
    onPick,
  );
  return (
    <Sheet
      fill
      title={t('exchange.give')}
      header={search.field}
      onClose={onClose}
    >
      {search.results}
    </Sheet>
  );
}

/** The product's other sizes and colours if it has any, or else the whole catalogue. */
export function ExchangePicker({
  productId,
  ...picker
}: PickerProps & {productId?: string}): ReactElement | null {
  const {data: product, loading} = useRecord('products', productId);
  if (loading) return null;
  return product && liveItemsOf(product).length > 1 ? (
    <VariantPicker
      product={product}
      onPick={variant => picker.onPick({product, variant})}
      onClose={picker.onClose}
    />
  ) : (
    <AnyItemSheet {...picker} />
  );
}

export function GivenSection({
  entry,
}: {
  entry: ReturnEntry;
}): ReactElement | null {
  const t = useT('returns');
  const format = useFormat();
  const given = Object.values(entry.given);
  if (given.length === 0) return null;
  const order = entry.outcome?.exchangeOrder;
  const priced = order ? withLineVat(order) : [];
  return (
    <Section testID="given" icon="swap-horizontal" title={t('exchange.title')}>
      {given.map(({item, text}) => {
        const name = itemName(item);
        const own = priced.filter(line => line.variantId === item.variant.id);
        const amount = toAmount(
          sumOf(own.map(line => quotedAmountOf(line, true))),
        );
        const {fault} = readQuantity(text, item.product.unit);
        return (
          <CountedRow
            key={item.variant.id}
            title={name}
            note={own.length > 0 ? format.money(amount) : item.variant.sku}
            label={`${t('exchange.qty')}: ${name}`}
            value={text}
            min="1"
            error={fault && format.wording(fault)}
            onChange={typed => entry.typeGiven(item, typed)}
          >
            <IconButton
              icon="close"
              label={`${t('common:remove')}: ${name}`}
              onPress={() => entry.typeGiven(item, null)}
            />
          </CountedRow>
        );
      })}
    </Section>
  );
}
