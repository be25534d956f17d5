import {
  METHOD_NAMES,
  openAmountOf,
  PAYMENT_METHODS,
  recordPayment,
  type Invoice,
} from '@erp/domain';
import {Button, showToast, useIsWide} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {newId, useCommand} from '../../../data';
import {
  Form,
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormError,
  FormSheet,
  useForm,
  useFormat,
  useT,
} from '../../../shared';

/** Opens with all that is open, so that paying in full is one more tap. */
export function PaymentSheet({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose: () => void;
}): ReactElement {
  const t = useT('invoices');
  const format = useFormat();
  const record = useCommand('recordPayment');
  const wide = useIsWide();
  const open = openAmountOf(invoice);
  const today = format.today();
  // One id for the sheet, so that saving twice cannot pay twice.
  const [paymentId] = useState(() => newId());
  const form = useForm({
    schema: recordPayment.schema,
    initialValues: {
      amount: open,
      method: invoice.channel === 'direct' ? 'cash' : 'marketplace',
      date: today,
    },
    toInput: values => ({...values, id: invoice.id, paymentId}),
    async onSubmit(input) {
      await record(input);
      onClose();
      showToast({
        message: t('payments.recorded', {amount: format.money(input.amount)}),
      });
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t('payments.record')}
        subtitle={t('openAmount', {amount: format.money(open)})}
        onClose={onClose}
        footer={
          <Button grow label={t('payments.save')} onPress={form.submitForm} />
        }
      >
        <FormDecimalField
          name="amount"
          label={t('payments.amount')}
          suffix={format.currency}
          autoFocus={wide}
        />
        <FormChoiceField
          name="method"
          label={t('payments.method')}
          options={PAYMENT_METHODS.map(value => ({
            value,
            label: format.wording(METHOD_NAMES[value]),
          }))}
        />
        <FormDateField name="date" label={t('payments.date')} max={today} />
        <FormError />
      </FormSheet>
    </Form>
  );
}
