import {
  changeRole,
  isActiveOwner,
  type Invitation,
  type Membership,
} from '@erp/domain';
import {
  Column,
  ConfirmSheet,
  Divider,
  ListRow,
  Notice,
  Sheet,
  showToast,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun, useWorkspace, withRetryToast} from '../../../data';
import {
  Form,
  FormError,
  FormSheet,
  SubmitButton,
  useForm,
  useT,
} from '../../../shared';
import {isUndelivered} from '../data/mailFailures';
import {useInvite} from './InviteSheets';
import {RoleField} from './roles';

interface MemberProps {
  member: Membership;
  onClose: () => void;
}

const nameOf = ({displayName, email}: Membership): string =>
  displayName ?? email;

function GrantsNotice(): ReactElement {
  return <Notice tone="caution" message={useT('accounts')('team.grantsEnd')} />;
}

/** Removes a member or withdraws an invitation, after asking. */
function Removal({member, onClose}: MemberProps): ReactElement {
  const t = useT('accounts');
  const run = useRun();
  const isSelf = useWorkspace().user.id === member.userId;
  const [asking, setAsking] = useState(false);
  const name = nameOf(member);
  const kind = member.status === 'invited' ? 'withdraw' : 'remove';

  async function remove(): Promise<void> {
    await run('removeMember', {id: member.id});
    showToast({message: t(`team.${kind}.done`, {name})});
    onClose();
  }

  return (
    <>
      <ListRow
        icon="account-remove-outline"
        tone="error"
        title={t(`team.${kind}.action`)}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        tone="error"
        title={t(`team.${kind}.title`, {name})}
        message={t(isSelf ? 'team.remove.self' : `team.${kind}.message`, {
          name,
        })}
        confirmLabel={t(`team.${kind}.confirm`)}
        onConfirm={() => withRetryToast(remove)}
        onClose={() => setAsking(false)}
      >
        {isActiveOwner(member) && <GrantsNotice />}
      </ConfirmSheet>
    </>
  );
}

export function MemberSheet({
  member,
  onInvited,
  onClose,
}: MemberProps & {onInvited: (invitation: Invitation) => void}): ReactElement {
  const t = useT('accounts');
  const run = useRun();
  const invite = useInvite();
  const {id, email} = member;
  const isInvited = member.status === 'invited';
  const form = useForm({
    schema: changeRole.schema,
    initialValues: {id, role: member.role},
    async onSubmit(input) {
      await run('changeRole', input);
      showToast({message: t('team.roleChanged')});
      onClose();
    },
  });
  const {role} = form.values;
  return (
    <Form form={form}>
      <FormSheet
        title={nameOf(member)}
        subtitle={isInvited ? t('team.invited') : email}
        onClose={onClose}
        footer={
          <SubmitButton grow label={t('common:save')} disabled={!form.dirty} />
        }
      >
        {isUndelivered(member) && (
          <Notice tone="error" message={t('team.undeliveredHelp')} />
        )}
        <RoleField />
        {isActiveOwner(member) && form.dirty && <GrantsNotice />}
        <FormError />
        <Divider />
        <Column gap="xs">
          {isInvited && (
            <ListRow
              icon="email-sync-outline"
              title={t('team.newCode')}
              trailing={null}
              onPress={() =>
                withRetryToast(async () =>
                  onInvited(await invite({email, role})),
                )
              }
            />
          )}
          <Removal member={member} onClose={onClose} />
        </Column>
      </FormSheet>
    </Form>
  );
}

export function LastOwnerSheet({member, onClose}: MemberProps): ReactElement {
  return (
    <Sheet title={nameOf(member)} subtitle={member.email} onClose={onClose}>
      <Notice message={useT('accounts')('team.lastOwner')} />
    </Sheet>
  );
}
