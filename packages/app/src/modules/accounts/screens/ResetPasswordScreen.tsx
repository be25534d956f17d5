import {resetPasswordSchema} from '@erp/domain';
import {Button, Notice, showToast, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useSession} from '../../../data';
import {Form, FormError, FormTextField, useForm, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {PasswordField, ServerField} from '../components/fields';
import {GuestPage} from '../components/GuestPage';

export function ResetPasswordScreen({
  params,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const t = useT('accounts');
  const {replace, goBack} = useAppNavigation();
  const {stage, server, setServer, resetPassword} = useSession();
  const form = useForm({
    schema: resetPasswordSchema,
    initialValues: {server, token: params.token ?? '', password: ''},
    async onSubmit(input, values) {
      await setServer(values.server);
      await resetPassword(input);
      showToast({message: t('reset.done')});
    },
  });
  return (
    <Form form={form}>
      <GuestPage
        title={t('titles.resetPassword')}
        links={
          stage === 'guest' ? (
            <>
              <Button
                variant="text"
                label={t('reset.again')}
                onPress={() => replace('ForgotPassword')}
              />
              <Button
                variant="text"
                label={t('reset.back')}
                onPress={() => replace('SignIn')}
              />
            </>
          ) : (
            <Button
              variant="text"
              label={t('common:cancel')}
              onPress={goBack}
            />
          )
        }
      >
        {params.sent ? (
          <Notice tone="success" message={t('reset.sent')} />
        ) : null}
        <ServerField />
        <FormTextField
          name="token"
          label={t('fields.resetCode')}
          autoCapitalize="none"
          autoComplete="one-time-code"
          autoCorrect={false}
        />
        <PasswordField isNew label={t('fields.newPassword')} />
        <Text variant="caption">{t('reset.endsOthers')}</Text>
        <FormError />
        <Button
          label={t('reset.submit')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </GuestPage>
    </Form>
  );
}
