import {
  METHOD_NAMES,
  recordAccountPayment,
  type AccountPaymentMethod,
  type AccountSide,
  type Decimal,
} from '@erp/domain';
import {Button, Row, showToast, useIsWide} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {newId, useCommand, useRecord} from '../../../data';
import {
  Form,
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormError,
  FormSheet,
  FormTextField,
  useForm,
  useFormat,
  useT,
} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {isAny} from '../data/entries';
import {SettlementPreview} from './SettlementPreview';

export interface PaymentAim extends AccountSide {
  /** What the sheet opens with. */
  amount?: Decimal;
  /** For a deposit, or the refund of one. */
  orderId?: string;
  refund?: boolean;
  /** For the refund of one credit, such as a return's. */
  sourceId?: string;
}

const METHODS: AccountPaymentMethod[] = ['cash', 'bank', 'card', 'cheque'];

/** Collect, Pay, a deposit and a refund. */
export function AccountPaymentSheet({
  aim: {amount = '0', ...aim},
  onClose,
}: {
  aim: PaymentAim;
  onClose: () => void;
}): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const record = useCommand('recordAccountPayment');
  const contact = useRecord('contacts', aim.contactId).data;
  const wide = useIsWide();
  const today = format.today();
  const {kind} = aim;
  const purpose = aim.refund ? 'refund' : aim.orderId ? 'deposit' : 'book';
  // One id for the sheet, so that saving twice cannot pay twice.
  const [id] = useState(() => newId());
  const form = useForm({
    schema: recordAccountPayment.schema,
    initialValues: {
      amount: isAny(amount) ? amount : '',
      method: 'cash',
      date: today,
      dueDate: today,
      reference: '',
      invoiceIds: undefined as string[] | undefined,
    },
    toInput: values => ({
      ...values,
      ...aim,
      id,
      dueDate: values.method === 'cheque' ? values.dueDate : undefined,
      keepAsCredit: values.invoiceIds?.length === 0 || undefined,
    }),
    async onSubmit(input) {
      await record(input);
      onClose();
      showToast({
        message: t('payment.recorded', {amount: format.money(input.amount)}),
        action: {
          label: t('payment.receipt'),
          onPress: () => navigate('AccountEntry', {id}),
        },
      });
    },
  });
  const isCheque = form.values.method === 'cheque';
  return (
    <Form form={form}>
      <FormSheet
        title={t(`${kind}.${purpose}`)}
        subtitle={contact?.name}
        onClose={onClose}
        footer={
          <Button grow label={t('common:save')} onPress={form.submitForm} />
        }
      >
        <FormError />
        <FormDecimalField
          name="amount"
          label={t('payment.amount')}
          suffix={format.currency}
          autoFocus={wide || !isAny(amount)}
        />
        <FormChoiceField
          name="method"
          label={t('payment.method')}
          options={METHODS.map(value => ({
            value,
            label: format.wording(METHOD_NAMES[value]),
          }))}
        />
        {isCheque && (
          <FormDateField name="dueDate" label={t('payment.dueDate')} />
        )}
        <Row align="flex-start">
          <FormDateField
            grow
            name="date"
            label={t('payment.date')}
            max={today}
          />
          <FormTextField
            grow
            name="reference"
            label={t(isCheque ? 'payment.chequeNumber' : 'payment.reference')}
          />
        </Row>
        {purpose === 'book' && <SettlementPreview side={aim} />}
      </FormSheet>
    </Form>
  );
}
