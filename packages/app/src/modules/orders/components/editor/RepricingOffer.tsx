import type {OrderEditing} from '@erp/client';
import {
  computeTotals,
  itemName,
  repricedFor,
  termsInForce,
  type EntryLine,
} from '@erp/domain';
import {Button, Sheet, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {OldAndNew} from '../../../prices';
import {useEditing} from './useEditing';

const MOST_SHOWN = 100;

function OfferSheet({editing}: {editing: OrderEditing}): ReactElement {
  const t = useT('prices');
  const {money, percent} = useFormat();
  const {terms, entry, items, totals} = useEditing(editing, state => state);
  const {entry: repriced, changes} = repricedFor(terms, entry, items);
  const quoted = ({unitPrice, discountPct}: EntryLine): string =>
    money(unitPrice) + (discountPct ? ` −${percent(discountPct)}` : '');
  const keep = (): void => editing.answerRepricing(entry);
  return (
    <Sheet
      title={t('offer.title')}
      subtitle={[
        terms.list?.name ?? t('terms.noList'),
        t(repriced.pricesIncludeVat ? 'withVat' : 'withoutVat'),
      ].join(' · ')}
      onClose={keep}
      footer={
        <>
          <Button
            grow
            variant="outlined"
            label={t('offer.keep')}
            onPress={keep}
          />
          <Button
            grow
            label={t('offer.take')}
            onPress={() => editing.answerRepricing(repriced)}
          />
        </>
      }
    >
      <OldAndNew
        name={t('offer.total')}
        from={money(totals.grandTotal)}
        to={money(
          computeTotals(repriced.lines, termsInForce(repriced)).grandTotal,
        )}
      />
      {changes.slice(0, MOST_SHOWN).map(({item, from, to}) => (
        <OldAndNew
          key={from.id}
          name={itemName(item)}
          from={quoted(from)}
          to={quoted(to)}
        />
      ))}
      {changes.length > MOST_SHOWN && (
        <Text variant="caption">
          {t('offer.more', {count: changes.length - MOST_SHOWN})}
        </Text>
      )}
    </Sheet>
  );
}

/** Shows what a new customer's terms would change. The prices stay unless the user agrees. */
export function RepricingOffer({
  editing,
}: {
  editing: OrderEditing;
}): ReactElement | null {
  return useEditing(editing, state => state.offersRepricing) ? (
    <OfferSheet editing={editing} />
  ) : null;
}
