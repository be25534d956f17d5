import {createContact, type Contact, type ContactType} from '@erp/domain';
import {Button, Card, Column, Row, space} from '@erp/ui';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useCommand} from '../../../data';
import {Form, FormError, useForm, useT} from '../../../shared';
import {NameField, PhoneField, TaxNumberField, valuesOf} from './ContactFields';

export interface QuickContactFormProps {
  type: Exclude<ContactType, 'both'>;
  name: string;
  onCreated: (contact: Contact) => void;
  onBack: () => void;
}

/** Only what an order needs while the customer waits. */
export function QuickContactForm({
  type,
  name,
  onCreated,
  onBack,
}: QuickContactFormProps): ReactElement {
  const t = useT('contacts');
  const create = useCommand('createContact');
  const form = useForm({
    schema: createContact.schema,
    initialValues: valuesOf({type, name}),
    onSubmit: async input => onCreated(await create(input)),
  });
  return (
    <Form form={form}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Card>
          <Column>
            <NameField autoFocus />
            <PhoneField />
            <TaxNumberField />
            <FormError />
          </Column>
        </Card>
        <Row>
          <Button
            variant="outlined"
            tone="neutral"
            label={t('common:back')}
            onPress={onBack}
          />
          <Button
            grow
            label={t('form.saveAndChoose')}
            onPress={form.submitForm}
          />
        </Row>
      </ScrollView>
    </Form>
  );
}

const styles = StyleSheet.create({content: {gap: space.md, padding: space.md}});
