import {
  MARKETPLACE_NAMES,
  type Integration,
  type ListingPage,
} from '@erp/domain';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  KeyValue,
  Notice,
  Row,
  showToast,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {withRetryToast} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useIntegrationCalls} from '../../data/useIntegrationCalls';
import {CreateProductsSheet} from './CreateProductsSheet';

export function ListingsBar({
  integration,
  page,
}: {
  integration: Integration;
  page: ListingPage;
}): ReactElement {
  const t = useT('marketplaces');
  const format = useFormat();
  const {onListings} = useIntegrationCalls();
  const [creating, setCreating] = useState(false);
  /** The figures that the question shows, and that its answer is for. */
  const [seen, setSeen] = useState<ListingPage>();
  const name = MARKETPLACE_NAMES[integration.marketplace];
  const {unmatched, waiting} = page.counts;
  const canSend =
    waiting > 0 ||
    (integration.awaitsStockReview === true && !integration.readsListings);

  async function send({asOf}: ListingPage): Promise<void> {
    await onListings(integration, 'send', {
      asOf: asOf ?? integration.createdAt,
    });
    setSeen(undefined);
    showToast({
      message: t(integration.enabled ? 'listings.sending' : 'listings.paused', {
        name,
      }),
    });
  }

  return (
    <>
      {(canSend || unmatched > 0) && (
        <ActionBar>
          <Row grow wrap>
            {unmatched > 0 && (
              <Button
                grow
                variant="outlined"
                label={`${t('listings.createAll')} (${unmatched})`}
                onPress={() => setCreating(true)}
              />
            )}
            {canSend && (
              <Button
                grow
                label={`${t('listings.send')} (${waiting})`}
                onPress={() => setSeen(page)}
              />
            )}
          </Row>
        </ActionBar>
      )}
      {creating && (
        <CreateProductsSheet
          integration={integration}
          onClose={() => setCreating(false)}
        />
      )}
      {seen && (
        <ConfirmSheet
          title={t('listings.sendTitle', {name})}
          message={t('listings.sendMessage')}
          confirmLabel={t('listings.send')}
          onConfirm={() => withRetryToast(() => send(seen))}
          onClose={() => setSeen(undefined)}
        >
          <KeyValue
            label={t('listings.filters.changing')}
            value={format.number(seen.counts.changing)}
          />
          <KeyValue
            label={t('listings.unchanged')}
            value={format.number(seen.counts.waiting - seen.counts.changing)}
          />
          {seen.counts.emptied > 0 && (
            <Notice
              tone="error"
              message={t('listings.emptied', {count: seen.counts.emptied})}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
