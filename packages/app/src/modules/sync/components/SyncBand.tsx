import {Band, ProgressBar, type IconName, type Tone} from '@erp/ui';
import {useEffect, useState, type ReactElement} from 'react';
import {useIsUpdateReady, useStore, useSyncState} from '../../../data';
import {updateApp} from '../../../device';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

/** Most changes arrive sooner, and a band that came and went would shift the screen under a thumb. */
const SLOW_SEND_MS = 3000;
/** A small workspace is here sooner. */
const SLOW_START_MS = 1000;

function useHasLasted(condition: boolean, ms: number): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, ms]);
  return hasLasted && condition;
}

interface Notice {
  message: string;
  tone: Tone;
  icon?: IconName;
  onPress?: () => void;
}

/** The most pressing thing to say about the connection and the queue. */
function useNotice(): Notice | null {
  const t = useT('sync');
  const format = useFormat();
  const {worksOffline} = useStore();
  const isUpdateReady = useIsUpdateReady();
  const {isOnline, pending, error, outdated, progress, isReady, isComplete} =
    useSyncState();
  const isStarting = useHasLasted(!isComplete, SLOW_START_MS);
  const isSlow = useHasLasted(pending > 0, SLOW_SEND_MS);
  const count = {count: pending};

  if (!isOnline)
    return {
      message:
        pending > 0 ? t('band.offlinePending', count) : t('band.offline'),
      tone: 'caution',
      icon: 'cloud-off-outline',
    };
  if (outdated === 'server')
    return {
      message: t('update.serverOutdated'),
      tone: 'caution',
      icon: 'update',
    };
  if (outdated)
    return {
      message: t(updateApp ? 'update.tapToUpdate' : 'update.appOutdated'),
      tone: 'caution',
      icon: 'update',
      ...(updateApp && {onPress: updateApp}),
    };
  if (error) return {message: t('band.failing'), tone: 'caution'};
  if (progress !== null || isStarting)
    return {
      message:
        progress === null
          ? t('band.starting')
          : t(isReady && !isComplete ? 'band.past' : 'band.downloading', {
              percent: format.percent(Math.floor(progress * 100)),
            }),
      tone: 'info',
      icon: 'cloud-download-outline',
    };
  if (isSlow) return {message: t('band.sending', count), tone: 'progress'};
  if (isUpdateReady)
    return {
      message: `${t('update.ready')} – ${t('update.reload')}`,
      tone: 'info',
      icon: 'update',
      onPress: updateApp,
    };
  return worksOffline ? null : {message: t('band.onlineOnly'), tone: 'neutral'};
}

export function SyncBand(): ReactElement {
  const t = useT('sync');
  const {navigate} = useAppNavigation();
  const {needsAttention, progress} = useSyncState();
  const notice = useNotice();
  const open = (): void => navigate('PendingChanges');
  return (
    <>
      {notice && <Band testID="sync-band" onPress={open} {...notice} />}
      {progress !== null && (
        <ProgressBar label={t('band.progress')} tone="info" value={progress} />
      )}
      {needsAttention > 0 && (
        <Band
          testID="attention-band"
          tone="error"
          message={t('band.attention', {count: needsAttention})}
          onPress={open}
        />
      )}
    </>
  );
}
