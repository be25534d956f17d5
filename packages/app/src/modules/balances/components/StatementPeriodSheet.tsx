import {
  dateRangeSchema,
  presetRange,
  type Contact,
  type DateRange,
} from '@erp/domain';
import {Button, Row, Sheet} from '@erp/ui';
import type {ReactElement} from 'react';
import {
  Form,
  FormDateField,
  RangePresets,
  useForm,
  useFormat,
  useT,
} from '../../../shared';
import {useAppNavigation} from '../../../shell';

export function StatementPeriodSheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose: () => void;
}): ReactElement {
  const t = useT('balances');
  const rangeWord = useT('reports');
  const today = useFormat().today();
  const {navigate} = useAppNavigation();

  async function show(range?: DateRange): Promise<void> {
    const query = range ? `?from=${range.from}&to=${range.to}` : '';
    onClose();
    navigate('Document', {
      path: `/contacts/${contact.id}/statement/pdf${query}`,
      name: `${t('statement.title')} ${contact.name}`,
    });
  }

  const form = useForm({
    schema: dateRangeSchema,
    initialValues: presetRange('thisYear', today),
    onSubmit: show,
  });
  return (
    <Form form={form}>
      <Sheet
        title={t('statement.pdf')}
        subtitle={contact.name}
        onClose={onClose}
        footer={
          <>
            <Button
              grow
              variant="outlined"
              label={t('statement.allDates')}
              onPress={() => show()}
            />
            <Button
              grow
              label={t('statement.show')}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <RangePresets
          wrap
          range={form.values}
          today={today}
          onChange={form.setValues}
        />
        <Row align="flex-start">
          <FormDateField grow name="from" label={rangeWord('range.from')} />
          <FormDateField grow name="to" label={rangeWord('range.to')} />
        </Row>
      </Sheet>
    </Form>
  );
}
