import {createContact, type Contact, type ContactType} from '@erp/domain';
import {Button, Sheet} from '@erp/ui';
import type {ReactElement} from 'react';
import {useCommand} from '../../../data';
import {Form, FormError, useForm, useT} from '../../../shared';
import {NameField, PhoneField, TaxNumberField, valuesOf} from './ContactFields';

export interface QuickContactSheetProps {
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
      <Sheet
        title={t(`${type}.create`)}
        onClose={onClose}
        footer={
          <Button
            grow
            label={t('form.saveAndChoose')}
            onPress={form.submitForm}
          />
        }
      >
        <NameField autoFocus />
        <PhoneField />
        <TaxNumberField />
        <FormError />
      </Sheet>
    </Form>
  );
}
