import type {DownloadedFile} from '@erp/client';
import type {DateRange} from '@erp/domain';
import {ActionBar, Button, Column, ProgressBar, Text} from '@erp/ui';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useIsOnline, useStore, withRetryToast} from '../../../data';
import {files} from '../../../device';
import {useFormat, useT} from '../../../shared';

const named = (file: DownloadedFile): DownloadedFile & {name: string} => ({
  ...file,
  name: file.name ?? '',
});

/** Fetches a range's files for the accountant. Leaving the screen stops a download. */
export function DownloadBar({range}: {range: DateRange}): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const isOnline = useIsOnline();
  const {remote, syncer} = useStore();
  const [progress, setProgress] = useState<number>();
  const running = useRef<AbortController>(undefined);
  const stop = (): void => running.current?.abort();
  useEffect(() => stop, []);

  async function saveList(): Promise<void> {
    await syncer.sync();
    const query = {...range, format: 'xlsx'};
    await files.save(named(await remote.download('/exports/invoices', query)));
  }

  async function saveAll(): Promise<void> {
    stop();
    const {signal} = (running.current = new AbortController());
    setProgress(0);
    try {
      await syncer.sync();
      const watching = {signal, onProgress: setProgress};
      const file = await remote.download(
        '/exports/accountant',
        {...range},
        watching,
      );
      await files.save(named(file));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgress(undefined);
    }
  }

  if (progress !== undefined) {
    const label = t('accountant.packing', {
      percent: format.percent(Math.floor(progress * 100)),
    });
    return (
      <ActionBar
        summary={
          <Column gap="sm">
            <Text tone="muted">{label}</Text>
            <ProgressBar label={label} value={progress} />
          </Column>
        }
      >
        <Button
          key="stop"
          grow
          variant="outlined"
          label={t('common:cancel')}
          onPress={stop}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar
      summary={
        <Text variant="caption">
          {t(isOnline ? 'accountant.contents' : 'common:needsConnection')}
        </Text>
      }
    >
      <Button
        variant="outlined"
        label={t('accountant.list')}
        disabled={!isOnline}
        onPress={() => withRetryToast(saveList)}
      />
      <Button
        grow
        icon="download"
        label={t('accountant.download')}
        disabled={!isOnline}
        onPress={() => withRetryToast(saveAll)}
      />
    </ActionBar>
  );
}
