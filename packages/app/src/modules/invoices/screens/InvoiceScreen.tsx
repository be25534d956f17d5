import {shownInvoice} from '@erp/client';
import {invoiceActions, type Invoice} from '@erp/domain';
import {
  ActionBar,
  BelowFold,
  Button,
  Divider,
  Notice,
  ScrollScreen,
  Section,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useRecord, useWorkspace} from '../../../data';
import {NoRecord, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {EInvoiceSection} from '../../e-invoice';
import {DocumentLines, TotalsBlock} from '../../orders';
import {InvoiceLinks} from '../components/InvoiceLinks';
import {InvoiceMenu} from '../components/InvoiceMenu';
import {InvoiceSummary} from '../components/InvoiceSummary';
import {IssueBar} from '../components/IssueBar';
import {PaymentSheet} from '../components/PaymentSheet';
import {PaymentsSection} from '../components/PaymentsSection';

function InvoiceView({invoice}: {invoice: Invoice}): ReactElement {
  const t = useT('invoices');
  const returns = useT('returns');
  const {navigate} = useAppNavigation();
  const actions = invoiceActions(invoice, useWorkspace().role);
  const [sheet, setSheet] = useState<'menu' | 'payment'>();
  const close = (): void => setSheet(undefined);
  const {id, number} = invoice;

  useHeader({
    title: number ?? t('draftTitle'),
    subtitle: t(`kindTitles.${invoice.kind}`),
    actions: [
      number !== null && {
        icon: 'file-pdf-box',
        label: t('pdf'),
        onPress: () =>
          navigate('Document', {
            path: `/invoices/${id}/pdf`,
            name: number,
          }),
      },
      actions.includes('cancel') && {
        icon: 'dots-vertical',
        label: t('common:more'),
        onPress: () => setSheet('menu'),
      },
    ],
  });

  const nextStep = actions.includes('issue') ? (
    <IssueBar invoice={invoice} />
  ) : (
    actions.includes('return') && (
      <ActionBar>
        <Button
          grow={!actions.includes('pay')}
          variant="outlined"
          label={returns('action')}
          onPress={() => navigate('ReturnEditor', {orderId: invoice.orderId})}
        />
        {actions.includes('pay') && (
          <Button
            grow
            icon="cash-plus"
            label={t('payments.record')}
            onPress={() => setSheet('payment')}
          />
        )}
      </ActionBar>
    )
  );

  return (
    <ScrollScreen footer={nextStep}>
      <InvoiceSummary invoice={invoice} />
      {actions.includes('issue') && <Notice message={t('issue.note')} />}
      <InvoiceLinks invoice={invoice} />
      {invoice.payments.length > 0 && (
        <PaymentsSection
          invoice={invoice}
          mayVoid={actions.includes('voidPayment')}
        />
      )}
      <Section title={t('lines')}>
        <DocumentLines
          document={invoice}
          lineTestID="invoice-line"
          lookOf={({description, unit}) => ({title: description, unit})}
        />
        <Divider />
        <TotalsBlock totals={invoice} />
      </Section>
      <EInvoiceSection invoice={invoice} />
      {sheet === 'payment' && (
        <PaymentSheet invoice={invoice} onClose={close} />
      )}
      <BelowFold>
        <InvoiceMenu
          invoice={invoice}
          visible={sheet === 'menu'}
          onClose={close}
        />
      </BelowFold>
    </ScrollScreen>
  );
}

export function InvoiceScreen({
  params,
}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const t = useT('invoices');
  const record = useRecord('invoices', params.id);
  const isDraft = record.data?.status === 'draft';
  const fresh = useLocalQuery(shownInvoice, params.id, {enabled: isDraft}).data;
  const invoice = isDraft && fresh?.id === params.id ? fresh : record.data;
  return invoice ? (
    <InvoiceView invoice={invoice} />
  ) : (
    <NoRecord record={record} missing={t('missing')} />
  );
}
