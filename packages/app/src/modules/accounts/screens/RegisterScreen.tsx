import {registerSchema} from '@erp/domain';
import {Button, Notice} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {isFailure, useSession, withRetryToast} from '../../../data';
import {Form, FormError, SubmitButton, useForm, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {
  DisplayNameField,
  EmailField,
  InviteCodeField,
  PasswordField,
  ServerField,
} from '../components/fields';
import {GuestPage} from '../components/GuestPage';

export function RegisterScreen({
  params: {code},
}: ScreenProps<'Register'>): ReactElement {
  const t = useT('accounts');
  const {replace} = useAppNavigation();
  const {server, setServer, register, joinWorkspace} = useSession();
  const [hasCode, setHasCode] = useState(Boolean(code));
  const form = useForm({
    schema: registerSchema,
    initialValues: {
      server,
      displayName: '',
      email: '',
      password: '',
      inviteCode: code ?? '',
    },
    async onSubmit(input, values) {
      const {inviteCode} = input;
      await setServer(values.server);
      await register(input).catch((error: unknown) => {
        // This server takes invited people only.
        if (isFailure(error, 'FORBIDDEN')) setHasCode(true);
        throw error;
      });
      if (inviteCode) await withRetryToast(() => joinWorkspace(inviteCode));
    },
  });
  return (
    <Form form={form}>
      <GuestPage
        title={t('titles.register')}
        links={
          <>
            {!hasCode && (
              <Button
                variant="text"
                label={t('register.haveCode')}
                onPress={() => setHasCode(true)}
              />
            )}
            <Button
              variant="text"
              label={t('register.haveAccount')}
              onPress={() => replace('SignIn', {code})}
            />
          </>
        }
      >
        {code ? <Notice message={t('signIn.invited')} /> : null}
        <ServerField />
        <DisplayNameField />
        <EmailField />
        <PasswordField isNew label={t('fields.password')} />
        {hasCode && <InviteCodeField />}
        <FormError />
        <SubmitButton label={t('register.submit')} />
      </GuestPage>
    </Form>
  );
}
