import {ScrollScreen, Section, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {FORM_WIDTH, useT} from '../../../shared';
import {LostNumbers} from '../components/LostNumbers';
import {SeriesRows} from '../components/SeriesRows';

export function NumberingScreen(): ReactElement {
  const t = useT('restores');
  return (
    <ScrollScreen maxWidth={FORM_WIDTH}>
      <Section title={t('series.title')}>
        <Text variant="caption">{t('series.hint')}</Text>
        <SeriesRows />
      </Section>
      <LostNumbers />
    </ScrollScreen>
  );
}
