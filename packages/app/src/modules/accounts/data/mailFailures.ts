import {Observable} from '@erp/client';
import type {Membership} from '@erp/domain';
import {useIsFocused} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useEffect, useSyncExternalStore} from 'react';
import {preferences} from '../../../device';
import {useTeam} from './useTeam';

const keyOf = ({workspaceId}: Membership): string =>
  `mailFailureSeen.${workspaceId}`;
const lastSeen = new Observable({failedAt: ''});

export const isUndelivered = ({status, mailFailedAt}: Membership): boolean =>
  status === 'invited' && mailFailedAt !== undefined;

/** The earliest invitation whose mail failed since this device last showed the team. */
export function useUnseenMailFailure(): Membership | undefined {
  const failed = sortBy((useTeam().data ?? []).filter(isUndelivered), [
    'mailFailedAt',
  ]);
  return useSyncExternalStore(lastSeen.subscribe, () =>
    failed.find(
      each => (each.mailFailedAt ?? '') > (preferences.get(keyOf(each)) ?? ''),
    ),
  );
}

export function useMarkMailFailuresSeen(): void {
  const unseen = useUnseenMailFailure();
  const isShown = useIsFocused();
  useEffect(() => {
    if (isShown && unseen?.mailFailedAt) {
      preferences.set(keyOf(unseen), unseen.mailFailedAt);
      lastSeen.update({failedAt: unseen.mailFailedAt});
    }
  }, [isShown, unseen]);
}
