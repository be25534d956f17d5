import {dashboardFigures, firstSteps} from '@erp/client';
import {
  BelowFold,
  Card,
  ErrorState,
  ListRow,
  LoadingState,
  ScrollScreen,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {
  useIsArriving,
  useLocalQuery,
  useRefresh,
  useSyncField,
  useWorkspace,
} from '../../../data';
import {OnceDownloaded, useT} from '../../../shared';
import {useAppNavigation, useHeader} from '../../../shell';
import {OpenClaimsCard} from '../../claims';
import {ToPackCard} from '../../marketplaces';
import {FigureGrid} from '../components/FigureGrid';
import {FirstSteps} from '../components/FirstSteps';
import {ReportLinks} from '../components/ReportLinks';
import {SalesChart} from '../components/SalesChart';
import {useToday} from '../data/useToday';
import {CounterButtons} from '../components/CounterButtons';

/** Wider than a form's column, since figures stand side by side. */
const PAGE_WIDTH = 1080;

export function DashboardScreen(): ReactElement {
  const t = useT('reports');
  const {navigate} = useAppNavigation();
  const {workspace} = useWorkspace();
  const refresh = useRefresh();
  const arriving = useIsArriving(['products', 'contacts']);
  const enabled = useSyncField('isComplete');
  const {data, loading, error, retry} = useLocalQuery(
    dashboardFigures,
    useToday(),
    {
      enabled,
      keepPrevious: true,
    },
  );
  const steps = useLocalQuery(firstSteps, workspace.id, {enabled});
  useHeader({subtitle: workspace.name});

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (arriving || loading || steps.loading) return <LoadingState />;
  return (
    <ScrollScreen maxWidth={PAGE_WIDTH} onRefresh={refresh}>
      {steps.data && <FirstSteps done={steps.data} />}
      {steps.data?.products !== false && <CounterButtons />}
      <ToPackCard />
      <OpenClaimsCard />
      <OnceDownloaded stage="isComplete">
        {data && <FigureGrid figures={data} />}
        {data && <SalesChart days={data.days} />}
      </OnceDownloaded>
      <BelowFold>
        <Card>
          <ListRow
            icon="receipt-text-outline"
            title={t('links.invoicesTitle')}
            subtitle={t('links.invoices')}
            onPress={() => navigate('Invoices')}
          />
          <ListRow
            icon="keyboard-return"
            title={t('returned')}
            subtitle={t('links.returns')}
            onPress={() => navigate('Returns')}
          />
          <ListRow
            icon="chart-box-outline"
            title={t('titles.reports')}
            subtitle={t('links.reports')}
            onPress={() => navigate('Reports')}
          />
          <ReportLinks />
        </Card>
      </BelowFold>
    </ScrollScreen>
  );
}
