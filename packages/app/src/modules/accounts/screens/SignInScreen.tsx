import {loginSchema} from '@erp/domain';
import {Button, Notice, useIsWide} from '@erp/ui';
import type {ReactElement} from 'react';
import {useSession, withRetryToast} from '../../../data';
import {Form, FormError, SubmitButton, useForm, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {EmailField, PasswordField, ServerField} from '../components/fields';
import {GuestPage} from '../components/GuestPage';

export function SignInScreen({
  params: {code},
}: ScreenProps<'SignIn'>): ReactElement {
  const t = useT('accounts');
  const {navigate} = useAppNavigation();
  const {server, expired, setServer, login, joinWorkspace} = useSession();
  const wide = useIsWide();
  const form = useForm({
    schema: loginSchema,
    initialValues: {server, email: expired?.user.email ?? '', password: ''},
    async onSubmit(input, values) {
      await setServer(values.server);
      await login(input);
      if (code) await withRetryToast(() => joinWorkspace(code));
    },
  });
  return (
    <Form form={form}>
      <GuestPage
        title={t('titles.signIn')}
        links={
          <>
            <Button
              variant="outlined"
              label={t('signIn.register')}
              onPress={() => navigate('Register', {code})}
            />
            <Button
              variant="text"
              label={t('titles.forgotPassword')}
              onPress={() => navigate('ForgotPassword')}
            />
          </>
        }
      >
        {expired && <Notice tone="caution" message={t('signIn.expired')} />}
        {code ? <Notice message={t('signIn.invited')} /> : null}
        <ServerField />
        <EmailField autoFocus={wide && !expired} />
        <PasswordField label={t('fields.password')} />
        <FormError />
        <SubmitButton label={t('signIn.submit')} />
      </GuestPage>
    </Form>
  );
}
