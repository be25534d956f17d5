import {
  MARKETPLACE_NAMES,
  type Integration,
  type ListedProducts,
  type ListingPage,
} from '@erp/domain';
import {Button, ConfirmSheet, ListRow, ProgressBar, Sheet, Text} from '@erp/ui';
import {chunk, uniqBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useStore, withRetryToast} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useIntegrationCalls} from '../../data/useIntegrationCalls';

const KEYS_PER_PAGE = 1000;
const KEYS_PER_CALL = 200;
const MOST_SHOWN = 30;

/** Makes products of one listing or, without a key, of all that are unmatched. */
export function CreateProductsSheet({
  integration,
  listingKey,
  onClose,
}: {
  integration: Integration;
  listingKey?: string;
  onClose: () => void;
}): ReactElement {
  const t = useT('marketplaces');
  const format = useFormat();
  const {remote} = useStore();
  const {onListings} = useIntegrationCalls();
  const [share, setShare] = useState(0);
  const [outcome, setOutcome] = useState<ListedProducts>();

  async function unmatchedKeys(offset = 0): Promise<string[]> {
    const {items, hasMore} = await remote.call<ListingPage>(
      'GET',
      `/integrations/${integration.id}/listings`,
      {
        query: {show: 'unmatched', limit: KEYS_PER_PAGE, offset},
      },
    );
    return [
      ...items.map(({key}) => key),
      ...(hasMore ? await unmatchedKeys(offset + KEYS_PER_PAGE) : []),
    ];
  }

  async function create(): Promise<void> {
    const total: ListedProducts = {created: 0, linked: 0, skipped: []};
    const calls = chunk(
      listingKey ? [listingKey] : await unmatchedKeys(),
      KEYS_PER_CALL,
    );
    for (const [at, keys] of calls.entries()) {
      const {created, linked, skipped} = await onListings<ListedProducts>(
        integration,
        'products',
        {keys},
      );
      total.created += created;
      total.linked += linked;
      total.skipped.push(...skipped);
      setShare((at + 1) / calls.length);
    }
    setOutcome({...total, skipped: uniqBy(total.skipped, ({key}) => key)});
  }

  const title = t(listingKey ? 'listings.createOne' : 'listings.createAll');
  if (!outcome)
    return (
      <ConfirmSheet
        title={title}
        message={t('listings.createMessage', {
          name: MARKETPLACE_NAMES[integration.marketplace],
        })}
        confirmLabel={t('common:create')}
        onConfirm={() => withRetryToast(create)}
        onClose={onClose}
      >
        {share > 0 && <ProgressBar label={title} value={share} />}
      </ConfirmSheet>
    );
  const {created, linked, skipped} = outcome;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button grow label={t('common:done')} onPress={onClose} />}
    >
      <Text>
        {t('listings.created', {created, linked, skipped: skipped.length})}
      </Text>
      {skipped.slice(0, MOST_SHOWN).map(({key, name, reason}) => (
        <ListRow key={key} title={name} subtitle={format.wording(reason)} />
      ))}
      {skipped.length > MOST_SHOWN && (
        <Text variant="caption">
          {t('andMore', {count: skipped.length - MOST_SHOWN})}
        </Text>
      )}
    </Sheet>
  );
}
