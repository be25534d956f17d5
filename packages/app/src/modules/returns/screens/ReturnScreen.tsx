import {
  ENTRY_NAMES,
  ORDER_KIND_RULES,
  quotedAmountOf,
  remarkOn,
  type Return,
  type ReturnLine,
} from '@erp/domain';
import {
  Badge,
  Card,
  Column,
  Divider,
  HeaderPanel,
  KeyValue,
  ListRow,
  Row,
  ScrollScreen,
  Section,
  Text,
} from '@erp/ui';
import {compact} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useIsPending, useRecord, useWorkspace} from '../../../data';
import {NoRecord, useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {useUnits} from '../../catalog';
import {OrderLink, TotalsBlock} from '../../orders';
import {CreditUse} from '../components/CreditUse';
import {ReturnMenu} from '../components/ReturnMenu';
import {useReturnBadge} from '../data/statuses';

function ReturnView({record}: {record: Return}): ReactElement {
  const t = useT('returns');
  const orders = useT('orders');
  const format = useFormat();
  const units = useUnits();
  const {navigate} = useAppNavigation();
  const {id, number, kind, contactId, exchangeOrderId} = record;
  const mayBook = useWorkspace().may(ORDER_KIND_RULES[kind].invoicePermission);
  const contact = useRecord('contacts', contactId).data;
  const pending = useIsPending(id);
  const badge = useReturnBadge()(record);
  const [menuOpen, setMenuOpen] = useState(false);
  useHeader({
    title: number ?? t('titles.return'),
    actions: [
      number !== null && {
        icon: 'file-pdf-box',
        label: t('detail.slip'),
        // The server draws it, so it would lack what is still in the queue.
        disabled: pending,
        onPress: () =>
          navigate('Document', {path: `/returns/${id}/pdf`, name: number}),
      },
      mayBook && {
        icon: 'dots-vertical',
        label: t('common:more'),
        onPress: () => setMenuOpen(true),
      },
    ],
  });

  function figuresOf(line: ReturnLine): string {
    const remark = remarkOn(line);
    return compact([
      remark === 'priceDifference'
        ? t('editor.priceDifference')
        : units.measure(line.qty, line.unit),
      remark === 'damaged' && t(`${kind}.damaged`),
      orders('totals.vatAt', {rate: format.percent(line.vatRate)}),
    ]).join(' · ');
  }

  return (
    <ScrollScreen
      testID="return"
      header={
        <HeaderPanel>
          <Row>
            <Column grow>
              <Text variant="label">{`${format.wording(ENTRY_NAMES[kind].return)} · ${format.date(record.date)}`}</Text>
            </Column>
            {pending && (
              <Badge icon="cloud-upload-outline" label={t('common:pending')} />
            )}
            <Badge {...badge} />
          </Row>
        </HeaderPanel>
      }
    >
      <Section title={orders('detail.lines')}>
        {record.lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.description}
            subtitle={figuresOf(line)}
            value={format.money(quotedAmountOf(line, record.pricesIncludeVat))}
          />
        ))}
        <Divider />
        <TotalsBlock totals={record} />
      </Section>
      <CreditUse {...{record, mayBook}} />
      <Card>
        {contact && (
          <ListRow
            icon="account-outline"
            title={contact.name}
            subtitle={orders(`${kind}.contact`)}
            onPress={() => navigate('ContactDetail', {id: contactId})}
          />
        )}
        <ListRow
          icon="receipt-text-outline"
          title={record.invoiceNumber ?? ''}
          subtitle={orders('detail.invoice')}
          onPress={() => navigate('InvoiceDetail', {id: record.invoiceId})}
        />
        {exchangeOrderId && (
          <OrderLink id={exchangeOrderId} subtitle={t('exchange.order')} />
        )}
        {(['reason', 'documentNumber', 'recordedBy'] as const).map(name =>
          record[name] ? (
            <KeyValue
              key={name}
              label={t(`fields.${name}`)}
              value={record[name]}
            />
          ) : null,
        )}
      </Card>
      <ReturnMenu
        record={record}
        visible={menuOpen}
        onClose={() => setMenuOpen(false)}
      />
    </ScrollScreen>
  );
}

export function ReturnScreen({
  params,
}: ScreenProps<'ReturnDetail'>): ReactElement {
  const t = useT('returns');
  const record = useRecord('returns', params.id);
  return record.data ? (
    <ReturnView key={params.id} record={record.data} />
  ) : (
    <NoRecord record={record} missing={t('missing')} />
  );
}
