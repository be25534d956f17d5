import {dashboardFigures} from '@erp/client';
import {
  Button,
  Card,
  Column,
  ErrorState,
  IconTile,
  ListRow,
  LoadingState,
  Row,
  ScrollScreen,
  Text,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  useIsArriving,
  useLocalQuery,
  useRefresh,
  useWorkspace,
} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation, useHeader} from '../../../shell';
import {FigureGrid} from '../components/FigureGrid';
import {SalesChart} from '../components/SalesChart';
import {useToday} from '../data/useToday';

/** Wider than a form's column, since figures stand side by side. */
const PAGE_WIDTH = 1080;

function FirstProduct(): ReactElement {
  const t = useT('reports');
  const {navigate} = useAppNavigation();
  return (
    <Card>
      <Row wrap gap="md">
        <Row gap="md" style={styles.pitch}>
          <IconTile icon="tag-plus-outline" size={48} />
          <Column grow gap="none">
            <Text variant="strong" heading={2}>
              {t('start.title')}
            </Text>
            <Text variant="caption">{t('start.message')}</Text>
          </Column>
        </Row>
        <Button
          grow
          icon="plus"
          label={t('start.action')}
          onPress={() => navigate('ProductForm')}
        />
      </Row>
    </Card>
  );
}

export function DashboardScreen(): ReactElement {
  const t = useT('reports');
  const {navigate} = useAppNavigation();
  const {workspace, may} = useWorkspace();
  const refresh = useRefresh();
  // Half of the records would add up to wrong figures.
  const arriving = useIsArriving();
  const {data, error, retry} = useLocalQuery(dashboardFigures, useToday(), {
    enabled: !arriving,
    keepPrevious: true,
  });
  useHeader({subtitle: workspace.name});

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (arriving || !data) return <LoadingState />;
  return (
    <ScrollScreen maxWidth={PAGE_WIDTH} onRefresh={refresh}>
      {!data.hasProducts && may('editProducts') && <FirstProduct />}
      <FigureGrid figures={data} />
      <SalesChart days={data.days} />
      <Card>
        <ListRow
          icon="chart-box-outline"
          title={t('titles.reports')}
          subtitle={t('links.reports')}
          onPress={() => navigate('Reports')}
        />
        <ListRow
          icon="receipt-text-outline"
          title={t('links.invoicesTitle')}
          subtitle={t('links.invoices')}
          onPress={() => navigate('Invoices')}
        />
      </Card>
    </ScrollScreen>
  );
}

// Beside the button where there is room, and above it where there is not.
const styles = StyleSheet.create({
  pitch: {flexGrow: 100, flexBasis: 280, flexShrink: 1},
});
