import {
  exact,
  toAmount,
  totalOf,
  VAT_SIDES,
  vatBalanceOf,
  type VatReport,
  type VatShare,
  type VatSide,
} from '@erp/domain';
import {
  Column,
  Divider,
  EmptyState,
  KeyValue,
  Row,
  Section,
  Text,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat, useT} from '../../../shared';
import {Headline} from './ReportSections';

function Cells({
  cells: [rate, ...figures],
  variant,
}: {
  cells: string[];
  variant: 'caption' | 'body' | 'strong';
}): ReactElement {
  return (
    <Row>
      <Text variant={variant} style={styles.rate}>
        {rate}
      </Text>
      {figures.map((figure, at) => (
        <Text
          key={at}
          selectable
          variant={variant}
          align="right"
          style={styles.figure}
        >
          {figure}
        </Text>
      ))}
    </Row>
  );
}

function RatesSection({
  side,
  shares,
}: {
  side: VatSide;
  shares: VatShare[];
}): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const cells = (label: string, some: VatShare[]): string[] => [
    label,
    format.money(totalOf(some, 'net')),
    format.money(totalOf(some, 'vat')),
  ];
  return (
    <Section title={t(`vat.${side}`)} testID={`vat-${side}`}>
      <Column gap="sm">
        <Cells
          variant="caption"
          cells={[t('vat.rate'), t('vat.net'), t('vat.vat')]}
        />
        {shares.map(share => (
          <Cells
            key={share.rate}
            variant="body"
            cells={cells(format.percent(share.rate), [share])}
          />
        ))}
        {shares.length > 1 && (
          <>
            <Divider />
            <Cells variant="strong" cells={cells(t('vat.total'), shares)} />
          </>
        )}
      </Column>
    </Section>
  );
}

export function VatSections({report}: {report: VatReport}): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const sides = VAT_SIDES.filter(side => report[side].length > 0);
  if (sides.length === 0) {
    return (
      <EmptyState
        icon="receipt-text-outline"
        message={t('vat.none')}
        detail={t('vat.noneDetail')}
      />
    );
  }
  const {collected, paid, due} = vatBalanceOf(report);
  return (
    <>
      <Section title={t('vat.title')} icon="percent-outline" testID="vat">
        <Headline
          amount={toAmount(exact(due).abs())}
          note={t(exact(due).lt(0) ? 'vat.carried' : 'vat.due')}
        />
        <KeyValue label={t('vat.collected')} value={format.money(collected)} />
        <KeyValue label={t('vat.paid')} value={format.money(paid)} />
        <Text variant="caption">{t('vat.scope')}</Text>
      </Section>
      {sides.map(side => (
        <RatesSection key={side} side={side} shares={report[side]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({rate: {minWidth: 64}, figure: {flex: 1}});
