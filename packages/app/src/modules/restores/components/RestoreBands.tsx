import {Band} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useBackupState} from '../data/server';

export function RestoreBands(): ReactElement {
  const t = useT('restores');
  const {navigate} = useAppNavigation();
  const {workspace, may} = useWorkspace();
  const isOwner = may('administer');
  const failure = useBackupState().data?.failure;
  return (
    <>
      {workspace.review && (
        <Band
          testID="review-band"
          icon="backup-restore"
          message={t(isOwner ? 'band.review' : 'band.waiting')}
          onPress={isOwner ? () => navigate('RestoreReview') : undefined}
        />
      )}
      {isOwner && failure && (
        <Band
          testID="backup-band"
          tone="error"
          message={t('band.backupFailed')}
          onPress={() => navigate('Backups')}
        />
      )}
    </>
  );
}
