import {isLastOwner, type Invitation, type Membership} from '@erp/domain';
import {Fab, RecordCard, Screen, VirtualList} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRefresh, useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {InvitationSheet, InviteSheet} from '../components/InviteSheets';
import {LastOwnerSheet, MemberSheet} from '../components/MemberSheet';
import {ROLE_TONES} from '../components/roles';
import {isUndelivered, useMarkMailFailuresSeen} from '../data/mailFailures';
import {useTeam} from '../data/useTeam';

type OpenSheet =
  | {kind: 'invite'}
  | {kind: 'member' | 'lastOwner'; member: Membership}
  | {kind: 'invitation'; invitation: Invitation};

export function TeamScreen(): ReactElement {
  const t = useT('accounts');
  const {user} = useWorkspace();
  const {data, error, retry} = useTeam();
  useMarkMailFailuresSeen();
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const invite = (): void => setSheet({kind: 'invite'});
  const showCode = (invitation: Invitation): void =>
    setSheet({kind: 'invitation', invitation});
  return (
    <Screen>
      <VirtualList
        items={data}
        error={error}
        onRetry={retry}
        onRefresh={useRefresh()}
        keyOf={member => member.id}
        // A team has at least its owner, so an empty one has not arrived yet.
        loading={data?.length === 0}
        empty={{message: t('common:loading')}}
        renderItem={member => (
          <RecordCard
            tone={
              member.status === 'invited' ? 'progress' : ROLE_TONES[member.role]
            }
            title={
              member.userId === user.id
                ? `${member.displayName} (${t('team.you')})`
                : (member.displayName ?? member.email)
            }
            lines={[
              member.status === 'invited'
                ? {
                    icon: 'clock-outline',
                    tone: 'progress',
                    text: t('team.invited'),
                  }
                : {icon: 'email-outline', text: member.email},
              isUndelivered(member) && {
                icon: 'email-alert-outline',
                tone: 'error',
                text: t('team.undelivered'),
              },
            ]}
            badges={[
              {label: t(`roles.${member.role}`), tone: ROLE_TONES[member.role]},
            ]}
            onPress={() =>
              setSheet({
                kind: isLastOwner(member, data ?? []) ? 'lastOwner' : 'member',
                member,
              })
            }
          />
        )}
      />
      <Fab
        icon="account-plus-outline"
        label={t('team.invite')}
        onPress={invite}
      />
      {sheet?.kind === 'invite' && (
        <InviteSheet onInvited={showCode} onClose={close} />
      )}
      {sheet?.kind === 'member' && (
        <MemberSheet
          member={sheet.member}
          onInvited={showCode}
          onClose={close}
        />
      )}
      {sheet?.kind === 'lastOwner' && (
        <LastOwnerSheet member={sheet.member} onClose={close} />
      )}
      {sheet?.kind === 'invitation' && (
        <InvitationSheet invitation={sheet.invitation} onClose={close} />
      )}
    </Screen>
  );
}
