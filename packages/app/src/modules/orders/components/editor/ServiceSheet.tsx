import type {OrderEditing} from '@erp/client';
import {serviceSchema, type EntryLine} from '@erp/domain';
import {Button, Row} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../../data';
import {
  Form,
  FormDecimalField,
  FormSheet,
  FormTextField,
  useForm,
  useFormat,
  useT,
} from '../../../../shared';
import {usePricing} from './useEditing';

/** Adds a service, or changes `line`. */
export function ServiceSheet({
  editing,
  line,
  onClose,
}: {
  editing: OrderEditing;
  line?: EntryLine;
  onClose: () => void;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const {defaultVat} = useWorkspace().workspace;
  const {pricesIncludeVat} = usePricing(editing);
  const form = useForm({
    schema: serviceSchema,
    initialValues: {
      description: line?.description ?? '',
      unitPrice: line?.unitPrice ?? '',
      vatRate: String(line?.vatRate ?? defaultVat),
    },
    async onSubmit(service) {
      editing.putService(service, line?.id);
      onClose();
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t(line ? 'service.name' : 'service.add')}
        onClose={onClose}
        footer={
          <Button
            grow
            label={t(line ? 'common:apply' : 'common:add')}
            onPress={form.submitForm}
          />
        }
      >
        <FormTextField
          name="description"
          label={t('service.description')}
          placeholder={t('service.examples')}
          autoFocus={!line}
        />
        <Row align="flex-start" gap="md">
          <FormDecimalField
            grow
            name="unitPrice"
            label={t('line.unitPrice')}
            hint={t(pricesIncludeVat ? 'line.withVat' : 'line.withoutVat')}
            suffix={format.currency}
          />
          <FormDecimalField
            grow
            name="vatRate"
            label={t('line.vatRate')}
            suffix="%"
          />
        </Row>
      </FormSheet>
    </Form>
  );
}
