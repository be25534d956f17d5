import {CONTACT_TYPES, createContact, type Contact} from '@erp/domain';
import {Card, Column, ScrollScreen, Section} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRecord, useRun, useWorkspace} from '../../../data';
import {
  Form,
  FormChoiceField,
  SaveBar,
  NoRecord,
  NotAllowed,
  useForm,
  useLeaveGuard,
  useT,
} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {SalesTermsFields} from '../../prices';
import {
  BillingFields,
  inputOf,
  NameField,
  ReachFields,
  valuesOf,
  type ContactValues,
} from '../components/ContactFields';

function ContactForm({
  contact,
  initialValues,
  returns,
}: {
  contact?: Contact;
  initialValues: ContactValues;
  returns?: boolean;
}): ReactElement {
  const t = useT('contacts');
  const run = useRun();
  const {goBack, replace} = useAppNavigation();
  // The version that the fields were filled from, whatever arrives meanwhile.
  const [base] = useState(contact);
  const form = useForm({
    schema: createContact.schema,
    initialValues,
    toInput: inputOf,
    async onSubmit(input) {
      const {id} = await (base
        ? run(
            'updateContact',
            {
              ...input,
              id: base.id,
              baseVersion: base.version,
            },
            base,
          )
        : run('createContact', input));
      guard.release();
      if (returns) goBack();
      else replace('ContactDetail', {id});
    },
  });
  const guard = useLeaveGuard(form.dirty);
  return (
    <Form form={form}>
      <ScrollScreen footer={<SaveBar />}>
        <Card>
          <Column>
            <NameField autoFocus={!base} />
            <FormChoiceField
              name="type"
              label={t('fields.type')}
              options={CONTACT_TYPES.map(value => ({
                value,
                label: t(`types.${value}`),
              }))}
            />
          </Column>
        </Card>
        <Section title={t('form.reach')}>
          <ReachFields />
        </Section>
        <Section title={t('form.billing')}>
          <BillingFields />
        </Section>
        <SalesTermsFields />
      </ScrollScreen>
      {guard.sheet}
    </Form>
  );
}

export function ContactFormScreen({
  params,
}: ScreenProps<'ContactForm'>): ReactElement {
  const t = useT('contacts');
  const record = useRecord('contacts', params.id);
  const mayEdit = useWorkspace().may('editContacts');
  useHeader({title: params.id ? t('titles.edit') : undefined});
  if (!mayEdit) return <NotAllowed />;
  if (!params.id) {
    const type = CONTACT_TYPES.find(each => each === params.type) ?? 'customer';
    return (
      <ContactForm
        initialValues={valuesOf({type})}
        returns={params.after === 'back'}
      />
    );
  }
  return record.data ? (
    <ContactForm
      contact={record.data}
      initialValues={valuesOf(record.data)}
      returns={params.after === 'back'}
    />
  ) : (
    <NoRecord record={record} missing={t('missing')} />
  );
}
