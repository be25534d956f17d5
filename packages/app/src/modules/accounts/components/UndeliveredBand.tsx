import {Band} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useUnseenMailFailure} from '../data/mailFailures';

function OwnersBand(): ReactElement | null {
  const t = useT('accounts');
  const {navigate} = useAppNavigation();
  const invitation = useUnseenMailFailure();
  return invitation ? (
    <Band
      tone="error"
      message={t('team.undeliveredTo', {email: invitation.email})}
      onPress={() => navigate('Team')}
    />
  ) : null;
}

/** A mail can fail after its sender has left the Team screen, so this follows them until they return. */
export function UndeliveredBand(): ReactElement | null {
  return useWorkspace().may('administer') ? <OwnersBand /> : null;
}
