import {Notice} from '@erp/ui';
import type {ReactNode} from 'react';
import {useSyncField} from '../data';
import {useT} from './i18n/language';

/** Holds back figures that a first sync has yet to bring all the records for, and says so. */
export function OnceDownloaded({
  stage,
  children,
}: {
  stage: 'isReady' | 'isComplete';
  children?: ReactNode;
}): ReactNode {
  const t = useT('common');
  return useSyncField(stage) ? (
    children
  ) : (
    <Notice
      testID="download-notice"
      icon="cloud-download-outline"
      message={t(stage === 'isReady' ? 'awaitsRecords' : 'awaitsPast')}
    />
  );
}
