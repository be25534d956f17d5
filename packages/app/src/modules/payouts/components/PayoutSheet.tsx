import {unrefundedReturns} from '@erp/client';
import {
  DEDUCTION_NAMES,
  DEDUCTION_TYPES,
  field,
  MARKETPLACE_NAMES,
  openAmountOf,
  payoutNet,
  recordPayout,
  type Invoice,
  type Marketplace,
} from '@erp/domain';
import {Checkbox, KeyValue, Row, showToast} from '@erp/ui';
import {chunk, xor} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {newId, useCommand, useLocalQuery} from '../../../data';
import {
  Form,
  FormDateField,
  FormDecimalField,
  FormError,
  FormSheet,
  FormTextField,
  SubmitButton,
  useForm,
  useFormat,
  useT,
} from '../../../shared';

const typedAmount = field.amountOrZero().required();

export function PayoutSheet({
  marketplace,
  invoices,
  onClose,
}: {
  marketplace: Marketplace;
  invoices: Invoice[];
  onClose: () => void;
}): ReactElement {
  const t = useT('payouts');
  const format = useFormat();
  const record = useCommand('recordPayout');
  const credits = useLocalQuery(unrefundedReturns, marketplace).data ?? [];
  const [id] = useState(() => newId());
  const form = useForm({
    schema: recordPayout.schema,
    initialValues: {
      deductions: DEDUCTION_TYPES.map(type => ({type, amount: ''})),
      returnIds: [] as string[],
      amount: '',
      date: format.today(),
      reference: '',
    },
    toInput: values => ({
      ...values,
      id,
      marketplace,
      invoiceIds: invoices.map(invoice => invoice.id),
      deductions: values.deductions.map(each => ({
        ...each,
        amount: each.amount || '0',
      })),
    }),
    async onSubmit(input) {
      await record(input);
      onClose();
      showToast({message: t('saved')});
    },
  });
  const {deductions, returnIds} = form.values;
  const open = invoices.map(openAmountOf);
  const keptBack = [
    ...deductions
      .map(({amount}) => amount)
      .filter(amount => typedAmount.isValidSync(amount)),
    ...credits
      .filter(credit => returnIds.includes(credit.id))
      .map(credit => credit.unappliedAmount),
  ];
  return (
    <Form form={form}>
      <FormSheet
        title={t('record')}
        subtitle={MARKETPLACE_NAMES[marketplace]}
        onClose={onClose}
        footer={<SubmitButton grow label={t('common:save')} />}
      >
        <FormError />
        <KeyValue
          label={t('invoices', {count: invoices.length})}
          value={format.money(payoutNet(open, []))}
        />
        {chunk(DEDUCTION_TYPES, 2).map(types => (
          <Row key={types[0]} align="flex-start">
            {types.map(type => (
              <FormDecimalField
                key={type}
                grow
                name={`deductions[${DEDUCTION_TYPES.indexOf(type)}].amount`}
                label={format.wording(DEDUCTION_NAMES[type])}
                suffix={format.currency}
              />
            ))}
          </Row>
        ))}
        {credits.map(credit => (
          <Checkbox
            key={credit.id}
            label={`${t('refund', {number: credit.reference ?? ''})}: ${format.money(credit.unappliedAmount)}`}
            value={returnIds.includes(credit.id)}
            onChange={() =>
              void form.setFieldValue('returnIds', xor(returnIds, [credit.id]))
            }
          />
        ))}
        <KeyValue
          strong
          testID="payout-net"
          label={t('expected')}
          value={format.money(payoutNet(open, keptBack))}
        />
        <FormDecimalField
          name="amount"
          label={t('amount')}
          suffix={format.currency}
        />
        <Row align="flex-start">
          <FormDateField
            grow
            name="date"
            label={t('date')}
            max={format.today()}
          />
          <FormTextField grow name="reference" label={t('reference')} />
        </Row>
      </FormSheet>
    </Form>
  );
}
