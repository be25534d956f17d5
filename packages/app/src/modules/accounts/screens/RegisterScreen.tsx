import {registerSchema} from '@erp/domain';
import {Button, Notice} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useSession, withRetryToast} from '../../../data';
import {Form, FormError, FormTextField, useForm, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {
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
      await register(input);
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
        <FormTextField
          name="displayName"
          label={t('fields.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField />
        <PasswordField isNew label={t('fields.password')} />
        {hasCode && <InviteCodeField />}
        <FormError />
        <Button
          label={t('register.submit')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </GuestPage>
    </Form>
  );
}
