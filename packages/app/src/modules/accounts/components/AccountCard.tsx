import {accountEditSchema, passwordChangeSchema} from '@erp/domain';
import {Badge, Card, Column, ListRow, showToast, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useSession, useWorkspace} from '../../../data';
import {
  Form,
  FormError,
  FormSheet,
  SubmitButton,
  useForm,
  useT,
} from '../../../shared';
import {DisplayNameField, PasswordField} from './fields';
import {ROLE_TONES} from './roles';

function NameSheet({onClose}: {onClose: () => void}): ReactElement {
  const t = useT('accounts');
  const {editAccount} = useSession();
  const form = useForm({
    schema: accountEditSchema,
    initialValues: {displayName: useWorkspace().user.displayName},
    async onSubmit(input) {
      await editAccount(input);
      showToast({message: t('common:saved')});
      onClose();
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t('account.changeName')}
        onClose={onClose}
        footer={<SubmitButton grow label={t('common:save')} />}
      >
        <DisplayNameField />
        <FormError />
      </FormSheet>
    </Form>
  );
}

function PasswordSheet({onClose}: {onClose: () => void}): ReactElement {
  const t = useT('accounts');
  const {changePassword} = useSession();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: {currentPassword: '', password: ''},
    async onSubmit(input) {
      await changePassword(input);
      showToast({message: t('reset.done')});
      onClose();
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t('account.changePassword')}
        onClose={onClose}
        footer={<SubmitButton grow label={t('common:save')} />}
      >
        <PasswordField
          name="currentPassword"
          label={t('fields.currentPassword')}
        />
        <PasswordField isNew label={t('fields.newPassword')} />
        <Text variant="caption">{t('reset.endsOthers')}</Text>
        <FormError />
      </FormSheet>
    </Form>
  );
}

/** Who is signed in, and the way to change their name and password. */
export function AccountCard(): ReactElement {
  const t = useT('accounts');
  const {user, role} = useWorkspace();
  const [changing, setChanging] = useState<'name' | 'password'>();
  const close = (): void => setChanging(undefined);
  return (
    <Card>
      <Column gap="xs">
        <ListRow
          icon="account-outline"
          title={user.displayName}
          subtitle={user.email}
          trailing={
            <Badge label={t(`roles.${role}`)} tone={ROLE_TONES[role]} />
          }
        />
        <ListRow
          icon="pencil-outline"
          title={t('account.changeName')}
          onPress={() => setChanging('name')}
        />
        <ListRow
          icon="lock-outline"
          title={t('account.changePassword')}
          onPress={() => setChanging('password')}
        />
      </Column>
      {changing === 'name' && <NameSheet onClose={close} />}
      {changing === 'password' && <PasswordSheet onClose={close} />}
    </Card>
  );
}
