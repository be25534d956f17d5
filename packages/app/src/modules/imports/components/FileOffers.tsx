import {Button, Column, Row, ScrollScreen, Section, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useStore, withRetryToast} from '../../../data';
import {files} from '../../../device';
import {useT} from '../../../shared';

type Query = Record<string, string | boolean>;

interface FileOffersProps {
  exportPath: string;
  /** What makes that export a file to fill in. */
  templateQuery: Query;
  texts(
    name: 'title' | 'intro' | 'template' | 'exportTitle' | 'exportIntro',
  ): string;
  /** False for a role that may only export. */
  onPick: (() => Promise<void>) | false;
}

/** What an import's screen offers before a file is chosen: the template, and the export. */
export function FileOffers({
  exportPath,
  templateQuery,
  texts,
  onPick,
}: FileOffersProps): ReactElement {
  const t = useT('imports');
  const {remote, syncer} = useStore();

  const download = (format: 'csv' | 'xlsx', query?: Query): Promise<void> =>
    withRetryToast(async () => {
      await syncer.sync();
      const file = await remote.download(exportPath, {format, ...query});
      await files.save({...file, name: file.name ?? `export.${format}`});
    });

  return (
    <ScrollScreen>
      {onPick && (
        <Section title={texts('title')} icon="file-import-outline">
          <Column>
            <Text tone="muted">{texts('intro')}</Text>
            <Button
              icon="folder-open-outline"
              label={t('choose')}
              onPress={onPick}
            />
            <Button
              variant="text"
              icon="download"
              label={texts('template')}
              onPress={() => download('xlsx', templateQuery)}
            />
          </Column>
        </Section>
      )}
      <Section title={texts('exportTitle')} icon="file-export-outline">
        <Column>
          <Text tone="muted">
            {texts('exportIntro')}
            {onPick && ` ${t('roundTrip')}`}
          </Text>
          <Row>
            <Button
              grow
              variant="outlined"
              label="Excel"
              aria-label={t('asXlsx')}
              icon="file-excel-outline"
              onPress={() => download('xlsx')}
            />
            <Button
              grow
              variant="outlined"
              label="CSV"
              aria-label={t('asCsv')}
              icon="file-delimited-outline"
              onPress={() => download('csv')}
            />
          </Row>
        </Column>
      </Section>
    </ScrollScreen>
  );
}
