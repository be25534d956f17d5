import {createContact, type Contact, type ContactType} from '@erp/domain';
import type {ReactElement} from 'react';
import {useCommand} from '../../../data';
import {
  Form,
  FormError,
  FormSheet,
  SubmitButton,
  TaxNumberField,
  useForm,
  useT,
} from '../../../shared';
import {NameField, PhoneField, valuesOf} from './ContactFields';

interface QuickContactSheetProps {
  type: Exclude<ContactType, 'both'>;
  name: string;
  onCreated: (contact: Contact) => void;
  onClose: () => void;
}

/** Only what an order needs while the customer waits. */
export function QuickContactSheet({
  type,
  name,
  onCreated,
  onClose,
}: QuickContactSheetProps): ReactElement {
  const t = useT('contacts');
  const create = useCommand('createContact');
  const form = useForm({
    schema: createContact.schema,
    initialValues: valuesOf({type, name}),
    onSubmit: async input => onCreated(await create(input)),
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t(`${type}.create`)}
        onClose={onClose}
        footer={<SubmitButton grow label={t('form.saveAndChoose')} />}
      >
        <NameField autoFocus />
        <PhoneField />
        <TaxNumberField label={t('fields.taxNumber')} />
        <FormError />
      </FormSheet>
    </Form>
  );
}
