import {lastPaid, type OrderEditing} from '@erp/client';
import {offeredPriceOf, priceOriginOf, type EntryLine} from '@erp/domain';
import {Text} from '@erp/ui';
import {compact, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useLocalQuery} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {priceRange} from '../../../catalog';
import {useEditing, usePricing} from './useEditing';

interface PriceNotesProps {
  editing: OrderEditing;
  productId: string;
  lines: EntryLine[];
}

/** Nothing for a customer without a list, whose prices have one source only. */
function useOriginText({editing, lines}: PriceNotesProps): string | null {
  const t = useT('prices');
  const format = useFormat();
  return useEditing(editing, ({terms: {list}, items, entry}) => {
    if (!list) return null;
    const priced = lines.flatMap(({variantId, unitPrice}) => {
      const item = items.get(variantId ?? '');
      return item ? {item, origin: priceOriginOf(unitPrice, item, entry)} : [];
    });
    const [origin = 'standard', another] = uniq(
      priced.map(each => each.origin),
    );
    const {name} = list;
    if (another) return t('origin.mixed');
    if (origin !== 'own') return t(`origin.${origin}`, {name});
    const price = priceRange(
      format,
      priced.map(({item}) => offeredPriceOf(item, entry)),
    );
    const isListed = priced.some(({item}) => item.listed);
    return t(isListed ? 'origin.ownBesideList' : 'origin.ownBesideStandard', {
      name,
      price,
    });
  });
}

/** Where the price of a line or a group came from, and what this customer last paid. */
export function PriceNotes(props: PriceNotesProps): ReactElement | null {
  const t = useT('prices');
  const format = useFormat();
  const {editing, productId, lines} = props;
  const {kind, pricesIncludeVat} = usePricing(editing);
  const question = {
    contactId: useEditing(editing, ({entry}) => entry.contactId ?? ''),
    productId,
    variantIds: lines.flatMap(line => line.variantId ?? []),
    exceptOrderId: editing.id,
    pricesIncludeVat,
  };
  const paid = useLocalQuery(lastPaid, question, {
    enabled: kind === 'sales',
  }).data;
  const notes = compact([
    useOriginText(props),
    paid &&
      t('origin.lastPaid', {
        price: format.money(paid.price),
        date: format.date(paid.date),
      }),
  ]);
  return notes.length > 0 ? (
    <Text
      variant="small"
      tone="muted"
      style={styles.notes}
      testID="price-notes"
    >
      {notes.join(' · ')}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({notes: {fontWeight: 'normal'}});
