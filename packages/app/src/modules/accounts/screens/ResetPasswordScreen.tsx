import {resetPasswordSchema} from '@erp/domain';
import {Button, Notice, showToast, Text, VERBATIM} from '@erp/ui';
import type {ReactElement} from 'react';
import {useSession} from '../../../data';
import {
  Form,
  FormError,
  FormTextField,
  SubmitButton,
  useForm,
  useT,
} from '../../../shared';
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
        {params.mailed === 'yes' && (
          <Notice tone="success" message={t('reset.sent')} />
        )}
        {params.mailed === 'no' && (
          <Notice tone="caution" message={t('reset.notMailed')} />
        )}
        <ServerField />
        <FormTextField
          {...VERBATIM}
          name="token"
          label={t('fields.resetCode')}
          autoComplete="one-time-code"
        />
        <PasswordField isNew label={t('fields.newPassword')} />
        <Text variant="caption">{t('reset.endsOthers')}</Text>
        <FormError />
        <SubmitButton label={t('reset.submit')} />
      </GuestPage>
    </Form>
  );
}
