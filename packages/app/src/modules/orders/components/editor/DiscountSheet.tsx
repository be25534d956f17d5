import {field, readDiscount, sharedDiscount} from '@erp/domain';
import type {OrderEditing} from '@erp/client';
import {Button, Chip, Row, useIsWide} from '@erp/ui';
import type {ReactElement} from 'react';
import {
  Form,
  FormDecimalField,
  FormSheet,
  useForm,
  useFormat,
  useT,
} from '../../../../shared';
import {useChainedDiscount} from './useChainedDiscount';

const USUAL_DISCOUNTS = [0, 5, 10, 15, 20, 25];
const schema = field.shape({
  discountPct: field
    .text(field.NAME_LENGTH, text => readDiscount(text).fault ?? false)
    .required(),
});

export function DiscountSheet({
  editing,
  onClose,
}: {
  editing: OrderEditing;
  onClose: () => void;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const wide = useIsWide();
  function apply(text: string): void {
    editing.discountAll(text);
    onClose();
  }
  const form = useForm({
    schema,
    initialValues: {
      discountPct: String(sharedDiscount(editing.state.entry.lines) || ''),
    },
    onSubmit: async input => apply(input.discountPct),
  });
  const chained = useChainedDiscount(form.values.discountPct, text =>
    form.setFieldValue('discountPct', text),
  );
  return (
    <Form form={form}>
      <FormSheet
        title={t('editor.discountAll')}
        onClose={onClose}
        footer={
          <Button grow label={t('common:apply')} onPress={form.submitForm} />
        }
      >
        <Row wrap gap="xs">
          {USUAL_DISCOUNTS.map(percent => (
            <Chip
              key={percent}
              label={format.percent(percent)}
              onPress={() => apply(String(percent || ''))}
            />
          ))}
        </Row>
        <FormDecimalField
          {...chained.field}
          name="discountPct"
          hint={t('chain.hint')}
          label={t('line.discountPct')}
          suffix="%"
          autoFocus={wide}
        />
        {chained.aid}
      </FormSheet>
    </Form>
  );
}
