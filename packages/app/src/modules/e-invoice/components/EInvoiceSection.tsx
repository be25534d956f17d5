import {
  canMoveEInvoice,
  E_INVOICE_PROBLEMS,
  eDocumentObstacles,
  eInvoiceObstacles,
  isXmlWithdrawn,
  providerWordsOf,
  takesEInvoice,
  type EInvoiceFacts,
  type Invoice,
} from '@erp/domain';
import {Badge, Button, Column, KeyValue, Notice, Section, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {
  useCommand,
  useRecord,
  useWorkspace,
  withRetryToast,
} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useHasGateway} from '../data/gateway';
import {Obstacles} from './Obstacles';
import {E_INVOICE_TONES, shownStatusOf} from '../data/statuses';
import {XmlButton} from './XmlButton';

function useFacts(invoice: Invoice): EInvoiceFacts | undefined {
  const {workspace} = useWorkspace();
  const {data: contact} = useRecord('contacts', invoice.contactId);
  const {data: profile} = useRecord('eInvoiceProfiles', workspace.id);
  return contact && profile !== undefined
    ? {invoice, contact, workspace, profile}
    : undefined;
}

function Sending({facts}: {facts: EInvoiceFacts}): ReactElement {
  const t = useT('eInvoice');
  const send = useCommand('sendEInvoice');
  const hasGateway = useHasGateway();
  const {invoice} = facts;
  const obstacles = eInvoiceObstacles(facts, hasGateway);
  const isRetry = invoice.eStatus === 'failed';
  const canMakeXml =
    !hasGateway && !invoice.eDocument && eDocumentObstacles(facts).length === 0;
  return (
    <>
      {obstacles.length > 0 && (
        <Obstacles obstacles={obstacles} contactId={invoice.contactId} />
      )}
      <Button
        variant="outlined"
        icon={isRetry ? 'refresh' : 'send-outline'}
        label={isRetry ? t('common:retry') : t('send')}
        disabled={obstacles.length > 0}
        onPress={() => withRetryToast(() => send({id: invoice.id}))}
      />
      {canMakeXml && <XmlButton invoice={invoice} />}
    </>
  );
}

function Standing({invoice}: {invoice: Invoice}): ReactElement {
  const t = useT('eInvoice');
  const format = useFormat();
  const {eDocument, eProblem} = invoice;
  const status = shownStatusOf(invoice);
  const words = providerWordsOf(invoice);
  const isNoted =
    status === 'sent' || status === 'rejected' || status === 'cancelling';
  const note = isNoted ? status : status === 'none' && eDocument && 'byHand';
  return (
    <>
      {eDocument && (
        <>
          <KeyValue
            label={t(`types.${eDocument.type}`)}
            value={eDocument.number}
          />
          <Column gap="none">
            <Text variant="caption">{t('uuid')}</Text>
            <Text selectable variant="caption" tone="plain">
              {invoice.eUuid}
            </Text>
          </Column>
        </>
      )}
      {eProblem && (
        <Notice
          tone="error"
          message={format.wording(E_INVOICE_PROBLEMS[eProblem])}
        >
          {words ? (
            <Text selectable variant="caption" tone="plain" bold>
              {words}
            </Text>
          ) : null}
        </Notice>
      )}
      {note && invoice.status !== 'cancelled' ? (
        <Text variant="caption">{t(`notes.${note}`)}</Text>
      ) : null}
    </>
  );
}

/** An issued sales invoice's e-invoice: where it stands, and Send or the reasons why that is off. */
export function EInvoiceSection({
  invoice,
}: {
  invoice: Invoice;
}): ReactElement | null {
  const t = useT('eInvoice');
  const facts = useFacts(invoice);
  const mayOffer = useWorkspace().may('salesInvoices');
  const status = shownStatusOf(invoice);
  const isLive = takesEInvoice(invoice);
  if (!isLive && status === 'none' && !invoice.eDocument) return null;
  return (
    <Section
      title={t('title')}
      testID="e-invoice"
      action={
        <Badge label={t(`status.${status}`)} tone={E_INVOICE_TONES[status]} />
      }
    >
      <Standing invoice={invoice} />
      {isLive && mayOffer && facts && canMoveEInvoice(invoice, 'queued') && (
        <Sending facts={facts} />
      )}
      {invoice.eDocument && !isXmlWithdrawn(invoice) && (
        <XmlButton invoice={invoice} />
      )}
    </Section>
  );
}
