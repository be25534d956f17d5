import {resetRequestSchema} from '@erp/domain';
import {Button, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useSession} from '../../../data';
import {Form, FormError, SubmitButton, useForm, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {EmailField, ServerField} from '../components/fields';
import {GuestPage} from '../components/GuestPage';

export function ForgotPasswordScreen(): ReactElement {
  const t = useT('accounts');
  const {replace} = useAppNavigation();
  const {server, setServer, requestReset} = useSession();
  const form = useForm({
    schema: resetRequestSchema,
    initialValues: {server, email: ''},
    async onSubmit({email}, values) {
      await setServer(values.server);
      const {mailed} = await requestReset(email);
      replace('ResetPassword', {mailed: mailed ? 'yes' : 'no'});
    },
  });
  return (
    <Form form={form}>
      <GuestPage
        title={t('titles.forgotPassword')}
        links={
          <>
            <Button
              variant="text"
              label={t('reset.haveCode')}
              onPress={() => replace('ResetPassword')}
            />
            <Button
              variant="text"
              label={t('reset.back')}
              onPress={() => replace('SignIn')}
            />
          </>
        }
      >
        <Text tone="muted">{t('reset.intro')}</Text>
        <ServerField />
        <EmailField />
        <FormError />
        <SubmitButton label={t('reset.send')} />
      </GuestPage>
    </Form>
  );
}
