import {Button, Column, Row, Section, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useStore, useWorkspace, withRetryToast} from '../../../data';
import {files} from '../../../device';
import {useT} from '../../../shared';

/** What the screen offers before a file is chosen: the template, and the export. */
export function FileOffers({
  onPick,
}: {
  onPick: () => Promise<void>;
}): ReactElement {
  const t = useT('catalog');
  const {remote, syncer} = useStore();
  const mayImport = useWorkspace().may('editProducts');

  const download = (format: 'csv' | 'xlsx', template = false): Promise<void> =>
    withRetryToast(async () => {
      await syncer.sync();
      const file = await remote.download('/exports/products', {
        format,
        template,
      });
      await files.save({...file, name: file.name ?? `products.${format}`});
    });

  return (
    <>
      {mayImport && (
        <Section title={t('import.title')} icon="file-import-outline">
          <Column>
            <Text tone="muted">{t('import.intro')}</Text>
            <Button
              icon="folder-open-outline"
              label={t('import.choose')}
              onPress={onPick}
            />
            <Button
              variant="text"
              icon="download"
              label={t('import.template')}
              onPress={() => download('xlsx', true)}
            />
          </Column>
        </Section>
      )}
      <Section title={t('import.exportTitle')} icon="file-export-outline">
        <Column>
          <Text tone="muted">
            {t('import.exportIntro')}
            {mayImport && ` ${t('import.roundTrip')}`}
          </Text>
          <Row>
            <Button
              grow
              variant="outlined"
              label="Excel"
              aria-label={t('import.asXlsx')}
              icon="file-excel-outline"
              onPress={() => download('xlsx')}
            />
            <Button
              grow
              variant="outlined"
              label="CSV"
              aria-label={t('import.asCsv')}
              icon="file-delimited-outline"
              onPress={() => download('csv')}
            />
          </Row>
        </Column>
      </Section>
    </>
  );
}
