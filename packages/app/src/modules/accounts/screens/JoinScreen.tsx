import {acceptInvitationSchema} from '@erp/domain';
import {Card, Column, ScrollScreen, Text} from '@erp/ui';
import {useEffect, type ReactElement} from 'react';
import {useSession} from '../../../data';
import {
  Form,
  FORM_WIDTH,
  FormError,
  SubmitButton,
  useForm,
  useT,
} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {InviteCodeField} from '../components/fields';

export function JoinScreen({
  params: {code},
}: ScreenProps<'Join'>): ReactElement | null {
  const t = useT('accounts');
  const {replace} = useAppNavigation();
  const {user, joinWorkspace} = useSession();
  const form = useForm({
    schema: acceptInvitationSchema,
    initialValues: {inviteCode: code ?? ''},
    onSubmit: ({inviteCode}) => joinWorkspace(inviteCode),
  });

  // Most people who follow an invitation have no account yet.
  useEffect(() => {
    if (!user) replace('Register', {code});
  }, [user, code, replace]);

  return (
    user && (
      <Form form={form}>
        <ScrollScreen maxWidth={FORM_WIDTH}>
          <Card>
            <Column gap="lg">
              <Text tone="muted">
                {t('workspaces.joinIntro', {email: user.email})}
              </Text>
              <InviteCodeField />
              <FormError />
              <SubmitButton label={t('workspaces.joinSubmit')} />
            </Column>
          </Card>
        </ScrollScreen>
      </Form>
    )
  );
}
