import {changeRole, type Invitation, type Membership} from '@erp/domain';
import {
  Button,
  Column,
  ConfirmSheet,
  Divider,
  ListRow,
  Sheet,
  showToast,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun, useWorkspace, withRetryToast} from '../../../data';
import {Form, FormError, useForm, useT} from '../../../shared';
import {useInvite} from './InviteSheets';
import {RoleField} from './roles';

export interface MemberSheetProps {
  member: Membership;
  onInvited: (invitation: Invitation) => void;
  onClose: () => void;
}

export function MemberSheet({
  member,
  onInvited,
  onClose,
}: MemberSheetProps): ReactElement {
  const t = useT('accounts');
  const run = useRun();
  const invite = useInvite();
  const isSelf = useWorkspace().user.id === member.userId;
  const [removing, setRemoving] = useState(false);
  const {id, email, role} = member;
  const name = member.displayName ?? email;
  const isInvited = member.status === 'invited';
  const form = useForm({
    schema: changeRole.schema,
    initialValues: {id, role},
    async onSubmit(input) {
      await run('changeRole', input);
      showToast({message: t('team.roleChanged')});
      onClose();
    },
  });

  async function remove(): Promise<void> {
    await run('removeMember', {id});
    showToast({message: t('team.removed', {name})});
    onClose();
  }

  return (
    <Form form={form}>
      <Sheet
        title={name}
        subtitle={isInvited ? t('team.invited') : email}
        onClose={onClose}
        footer={
          <Button
            grow
            label={t('common:save')}
            disabled={!form.dirty}
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <RoleField />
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
          <ListRow
            icon="account-remove-outline"
            tone="error"
            title={t(isInvited ? 'team.withdraw' : 'team.remove')}
            trailing={null}
            onPress={() => setRemoving(true)}
          />
        </Column>
        <ConfirmSheet
          visible={removing}
          tone="error"
          title={t('team.removeTitle', {name})}
          message={t(
            isInvited
              ? 'team.withdrawMessage'
              : isSelf
                ? 'team.removeSelfMessage'
                : 'team.removeMessage',
          )}
          confirmLabel={t('common:remove')}
          onConfirm={() => withRetryToast(remove)}
          onClose={() => setRemoving(false)}
        />
      </Sheet>
    </Form>
  );
}
