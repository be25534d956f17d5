import {apiKeySchema, type NewApiKey} from '@erp/domain';
import {Button, Notice, Sheet} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useStore} from '../../../data';
import {
  Form,
  FormError,
  FormSheet,
  FormTextField,
  SubmitButton,
  useForm,
  useT,
} from '../../../shared';
import {CopyField} from './CopyField';
import {RoleField} from './roles';

/** Asks for a key's name and role, then shows the key, which the server never gives again. */
export function NewKeySheet({
  onCreated,
  onClose,
}: {
  onCreated: () => unknown;
  onClose: () => void;
}): ReactElement {
  const t = useT('accounts');
  const {remote} = useStore();
  const [created, setCreated] = useState<NewApiKey>();
  const form = useForm({
    schema: apiKeySchema,
    initialValues: {name: '', role: 'viewer'},
    async onSubmit(body) {
      setCreated(await remote.call<NewApiKey>('POST', '/api-keys', {body}));
      onCreated();
    },
  });
  if (created) {
    return (
      <Sheet
        title={t('keys.ready')}
        subtitle={created.name}
        onClose={onClose}
        footer={<Button grow label={t('common:done')} onPress={onClose} />}
      >
        <Notice tone="caution" message={t('keys.once')} />
        <CopyField label={t('keys.key')} value={created.key} />
      </Sheet>
    );
  }
  return (
    <Form form={form}>
      <FormSheet
        title={t('keys.create')}
        onClose={onClose}
        footer={<SubmitButton grow label={t('common:create')} />}
      >
        <FormTextField
          autoFocus
          name="name"
          label={t('keys.name')}
          hint={t('keys.nameHint')}
          autoComplete="off"
        />
        <RoleField />
        <FormError />
      </FormSheet>
    </Form>
  );
}
