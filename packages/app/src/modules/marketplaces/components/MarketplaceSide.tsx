import {integrationList} from '@erp/client';
import {
  canGoToMarketplace,
  canReportUnsupplied,
  cargoBarcodesOf,
  carrierNameOf,
  MARKETPLACE_NAMES,
  marketplaceObstacle,
  writeBacksOf,
  type ImportedOrder,
  type WriteBack,
  type WriteBackKind,
} from '@erp/domain';
import {
  Badge,
  Button,
  Column,
  KeyValue,
  Notice,
  Row,
  Section,
  Text,
  type Tone,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {
  useLocalQuery,
  useRecord,
  useRun,
  useWorkspace,
  withRetryToast,
} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {UnsuppliedSheet} from './UnsuppliedSheet';

const TONES: Record<WriteBack['state'], Tone> = {
  pending: 'progress',
  done: 'success',
  failed: 'error',
  byHand: 'neutral',
};

/** An order's deadline and parcel on the marketplace, and what that has been told. */
export function MarketplaceSide({order}: {order: ImportedOrder}): ReactElement {
  const t = useT('marketplaces');
  const format = useFormat();
  const run = useRun();
  const {may} = useWorkspace();
  const [reporting, setReporting] = useState(false);
  const {data: invoice} = useRecord('invoices', order.invoiceId);
  const {data: integrations} = useLocalQuery(integrationList, null);
  const writesBack = integrations?.some(
    each => each.marketplace === order.channel && each.writeBack,
  );
  const name = MARKETPLACE_NAMES[order.channel];
  const {orderNumber, shipBy, state, writeBack} = order.marketplace;
  const noInvoice = marketplaceObstacle(order.marketplace, 'invoice');
  const sent = writeBack?.invoiceFile;
  const offersInvoice =
    invoice &&
    canGoToMarketplace(invoice) &&
    (sent?.invoiceId !== invoice.id || sent.state === 'byHand');
  const ask = (what: WriteBackKind, byHand?: boolean) => (): Promise<void> =>
    withRetryToast(() => run('requestWriteBack', {id: order.id, what, byHand}));

  return (
    <Section
      icon="storefront-outline"
      title={t('order.title', {name, number: orderNumber})}
      testID="marketplace-side"
    >
      {noInvoice && (
        <Notice tone="caution" message={format.wording(noInvoice)} />
      )}
      {shipBy && state === 'open' ? (
        <KeyValue label={t('order.shipBy')} value={format.dateTime(shipBy)} />
      ) : null}
      {cargoBarcodesOf(order).map(barcode => (
        <KeyValue
          key={barcode}
          label={carrierNameOf(order) ?? t('order.parcel')}
          value={barcode}
        />
      ))}
      {writeBacksOf(order).map(task => (
        <Column key={task.kind} gap="xs">
          <Row>
            <Column grow>
              <Text>{t(`writeBack.kinds.${task.kind}`)}</Text>
            </Column>
            <Badge
              tone={TONES[task.state]}
              label={t(`writeBack.states.${task.state}`)}
            />
          </Row>
          {task.problem && (
            <Text
              selectable
              variant="caption"
              tone={task.state === 'failed' ? 'error' : undefined}
            >
              {format.wording(task.problem)}
            </Text>
          )}
          {task.state === 'failed' &&
            may(task.invoiceId ? 'salesInvoices' : 'salesOrders') && (
              <Row wrap>
                <Button
                  compact
                  variant="outlined"
                  icon="refresh"
                  label={t('common:retry')}
                  onPress={ask(task.kind)}
                />
                <Button
                  compact
                  variant="text"
                  label={t('writeBack.leave')}
                  onPress={ask(task.kind, true)}
                />
              </Row>
            )}
        </Column>
      ))}
      {writesBack === false && (
        <Text variant="caption">{t('order.oneWay', {name})}</Text>
      )}
      {writesBack && offersInvoice && may('salesInvoices') && (
        <Button
          variant="outlined"
          icon="upload-outline"
          label={t('writeBack.sendInvoice', {name})}
          onPress={ask('invoiceFile')}
        />
      )}
      {writesBack && canReportUnsupplied(order) && may('overrideShortage') && (
        <Button
          compact
          variant="text"
          tone="error"
          icon="package-variant-remove"
          label={t('unsupplied.action')}
          onPress={() => setReporting(true)}
        />
      )}
      {reporting && (
        <UnsuppliedSheet order={order} onClose={() => setReporting(false)} />
      )}
    </Section>
  );
}
