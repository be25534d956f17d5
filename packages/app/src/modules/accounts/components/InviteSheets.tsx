import {inviteMember, type Invitation, type Role} from '@erp/domain';
import {Button, Notice, Sheet, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {
  useCommand,
  useRecord,
  useSession,
  useWorkspace,
  withRetryToast,
} from '../../../data';
import {
  Form,
  FormError,
  FormSheet,
  SubmitButton,
  useForm,
  useShareText,
  useT,
} from '../../../shared';
import {CopyField} from './CopyField';
import {EmailField} from './fields';
import {RoleField} from './roles';

/** Inviting runs only on the server, which adds the code to its answer. */
export function useInvite(): (input: {
  email: string;
  role: Role;
}) => Promise<Invitation> {
  return useCommand('inviteMember') as ReturnType<typeof useInvite>;
}

export function InviteSheet({
  onInvited,
  onClose,
}: {
  onInvited: (invitation: Invitation) => void;
  onClose: () => void;
}): ReactElement {
  const t = useT('accounts');
  const invite = useInvite();
  const form = useForm({
    schema: inviteMember.schema,
    initialValues: {email: '', role: 'sales'},
    onSubmit: async input => onInvited(await invite(input)),
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t('team.invite')}
        onClose={onClose}
        footer={
          <SubmitButton grow icon="send-outline" label={t('team.send')} />
        }
      >
        <EmailField autoFocus own={false} />
        <RoleField />
        <FormError />
      </FormSheet>
    </Form>
  );
}

export function InvitationSheet({
  invitation: {id, email, mailed, inviteCode: code},
  onClose,
}: {
  invitation: Invitation;
  onClose: () => void;
}): ReactElement {
  const t = useT('accounts');
  const {server} = useSession();
  const {workspace} = useWorkspace();
  const hasFailed = useRecord('memberships', id).data?.mailFailedAt;

  const shareText = useShareText();

  async function share(): Promise<void> {
    await shareText(
      t('team.shareText', {
        workspace: workspace.name,
        link: `${server}/join?code=${code}`,
        email,
        code,
      }),
      t('team.cannotShare'),
    );
  }

  return (
    <Sheet
      title={t('team.ready')}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="outlined"
            icon="share-variant-outline"
            label={t('common:share')}
            onPress={() => withRetryToast(share)}
          />
          <Button grow label={t('common:done')} onPress={onClose} />
        </>
      }
    >
      {hasFailed ? (
        <Notice tone="error" message={t('team.mailFailed', {email})} />
      ) : (
        <Text>{t(mailed ? 'team.mailed' : 'team.notMailed', {email})}</Text>
      )}
      <Text variant="caption">{t('team.codeLimits')}</Text>
      <CopyField label={t('fields.inviteCode')} value={code} />
    </Sheet>
  );
}
