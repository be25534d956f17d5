import type {Report} from '@erp/domain';
import {Card, Column, Row, ScrollScreen, Text, useIsWide} from '@erp/ui';
import type {ReactElement, ReactNode} from 'react';
import {useServerQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import type {ScreenProps} from '../../../shell';
import {ReportLinks} from '../components/ReportLinks';
import {
  AgeingSection,
  MarginSection,
  PurchasesSection,
  SalesSection,
  StockSection,
} from '../components/ReportSections';
import {ServerFigures} from '../components/ServerFigures';
import {useReportRange} from '../components/useReportRange';

/** Side by side on a wide window, and one under the other on a phone. */
function Pair({
  left,
  right,
}: Record<'left' | 'right', ReactNode>): ReactElement {
  return useIsWide() ? (
    <Row gap="md" align="flex-start">
      <Column grow>{left}</Column>
      <Column grow>{right}</Column>
    </Row>
  ) : (
    <Column>
      {left}
      {right}
    </Column>
  );
}

function Figures({report}: {report: Report}): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  return (
    <>
      <Pair
        left={<SalesSection report={report} />}
        right={
          <>
            <PurchasesSection report={report} />
            <MarginSection report={report} />
          </>
        }
      />
      <Text variant="label" align="center">
        {t('asOf', {date: format.date(report.asOf)})}
      </Text>
      <Pair
        left={<AgeingSection report={report} side="receivables" />}
        right={<AgeingSection report={report} side="payables" />}
      />
      <StockSection report={report} />
    </>
  );
}

export function ReportsScreen({params}: ScreenProps<'Reports'>): ReactElement {
  const {range, isValid, panel} = useReportRange(params, 'last30Days');
  const answer = useServerQuery<Report>(
    '/reports',
    {...range},
    {
      enabled: isValid,
      reads: ['orders', 'invoices', 'accountEntries', 'products', 'variants'],
    },
  );
  return (
    <ScrollScreen onRefresh={async () => answer.retry()} header={panel}>
      {isValid && (
        <ServerFigures answer={answer}>
          {report => <Figures report={report} />}
        </ServerFigures>
      )}
      <Card>
        <ReportLinks range={params} />
      </Card>
    </ScrollScreen>
  );
}
