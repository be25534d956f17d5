import {
  AGEING_BUCKETS,
  exact,
  lessReturns,
  marginPercent,
  netAndGross,
  returnedOf,
  sumOf,
  toAmount,
  type AgeingBucket,
  type Decimal,
  type NetAndGross,
  type Report,
} from '@erp/domain';
import {
  Column,
  Divider,
  KeyValue,
  Notice,
  Section,
  Text,
  type Tone,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useOrderBadges} from '../../orders';
import {ShareRow} from './ShareRow';

interface Props {
  report: Report;
}

export function Headline({
  amount,
  note,
}: {
  amount: Decimal;
  note?: string;
}): ReactElement {
  return (
    <Column gap="none">
      <Text
        selectable
        variant="display"
        tone={exact(amount).lt(0) ? 'error' : 'plain'}
        testID="figure"
      >
        {useFormat().money(amount)}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
    </Column>
  );
}

/** How the headline came about, where anything came back. */
function ReturnRows({
  all,
  returned,
}: Record<'all' | 'returned', NetAndGross>): ReactElement | null {
  const t = useT('reports');
  const {money} = useFormat();
  return exact(returned.gross).gt(0) ? (
    <>
      <KeyValue label={t('beforeReturns')} value={money(all.net)} />
      <KeyValue
        testID="returned"
        label={t('returned')}
        value={money(`-${returned.net}`)}
      />
    </>
  ) : null;
}

export function SalesSection({report}: Props): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const badges = useOrderBadges();
  const {salesByChannel} = report;
  const channels = salesByChannel.map(sold => ({
    ...sold,
    ...lessReturns(sold, returnedOf([sold])),
  }));
  const {net, gross} = netAndGross(channels);
  return (
    <Section title={t('sales.title')} icon="storefront-outline" testID="sales">
      <Headline
        amount={net}
        note={channels.length > 0 ? t('net') : t('sales.none')}
      />
      {channels.length > 0 && (
        <>
          <ReturnRows
            all={netAndGross(salesByChannel)}
            returned={returnedOf(salesByChannel)}
          />
          <KeyValue label={t('gross')} value={format.money(gross)} />
          <Divider />
        </>
      )}
      {channels.map(sold => (
        <ShareRow
          key={sold.channel}
          testID={`channel-${sold.channel}`}
          label={badges.channel(sold.channel)?.label ?? t('sales.direct')}
          amount={sold.net}
          whole={net}
          tone={sold.channel === 'direct' ? 'primary' : 'accent'}
          note={
            channels.length > 1 &&
            t('grossOf', {amount: format.money(sold.gross)})
          }
        />
      ))}
    </Section>
  );
}

export function PurchasesSection({report}: Props): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const {net, gross} = lessReturns(report.purchases, report.purchaseReturns);
  return (
    <Section
      title={t('purchases.title')}
      icon="truck-delivery-outline"
      testID="purchases"
    >
      <Headline amount={net} note={t('net')} />
      <ReturnRows all={report.purchases} returned={report.purchaseReturns} />
      <KeyValue label={t('gross')} value={format.money(gross)} />
    </Section>
  );
}

export function MarginSection({report}: Props): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const {net, cost, margin, netWithoutCost} = report.grossMargin;
  const percent = marginPercent(report.grossMargin);
  return (
    <Section title={t('margin.title')} icon="trending-up" testID="margin">
      <Headline
        amount={margin}
        note={
          percent === null
            ? undefined
            : t('margin.share', {percent: format.percent(percent)})
        }
      />
      <KeyValue label={t('margin.net')} value={format.money(net)} />
      <KeyValue label={t('margin.cost')} value={format.money(cost)} />
      {exact(netWithoutCost).gt(0) && (
        <Notice
          message={t('margin.withoutCost', {
            amount: format.money(netWithoutCost),
          })}
        />
      )}
    </Section>
  );
}

const BUCKET_TONES: Record<AgeingBucket, Tone> = {
  '0-30': 'info',
  '31-60': 'progress',
  '61-90': 'caution',
  '90+': 'error',
};

export function AgeingSection({
  report,
  side,
}: Props & {side: 'receivables' | 'payables'}): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const kind = side === 'receivables' ? 'sales' : 'purchase';
  const creditName = kind === 'sales' ? 'customerCredit' : 'supplierCredit';
  // An answer that was kept for offline use may be of a release without it.
  const credit = report[creditName] ?? '0';
  const ageing = report[side];
  const total = toAmount(sumOf(Object.values(ageing)));
  const anyOpen = exact(total).gt(0);
  return (
    <Section
      title={t(`ageing.${side}`)}
      icon={side === 'receivables' ? 'cash-plus' : 'cash-minus'}
      testID={side}
    >
      <Headline
        amount={total}
        note={t(anyOpen ? 'ageing.note' : 'ageing.none')}
      />
      {anyOpen &&
        AGEING_BUCKETS.map(bucket => (
          <ShareRow
            key={bucket}
            testID={`days-${bucket}`}
            label={t('ageing.bucket', {days: bucket.replace('-', '–')})}
            amount={ageing[bucket]}
            whole={total}
            tone={BUCKET_TONES[bucket]}
            onPress={() => navigate('WhoOwes', {kind, days: bucket})}
          />
        ))}
      {exact(credit).gt(0) && (
        <KeyValue
          label={t(`ageing.${creditName}`)}
          value={format.money(credit)}
        />
      )}
    </Section>
  );
}

export function StockSection({report}: Props): ReactElement {
  const t = useT('reports');
  const units = useFormat().quantity(report.unitsWithoutCost ?? 0);
  return (
    <Section title={t('stock.title')} icon="warehouse" testID="stock-value">
      <Headline amount={report.stockValue} note={t('stock.note')} />
      {units !== '0' && (
        <Notice tone="caution" message={t('stock.withoutCost', {units})} />
      )}
    </Section>
  );
}
