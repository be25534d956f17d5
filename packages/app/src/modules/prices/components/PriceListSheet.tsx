import {createPriceList, type PriceList} from '@erp/domain';
import {useState, type ReactElement} from 'react';
import {useRun, useWorkspace} from '../../../data';
import {
  Form,
  FormChoiceField,
  FormError,
  FormSheet,
  FormTextField,
  SubmitButton,
  useForm,
  useT,
} from '../../../shared';

interface PriceListSheetProps {
  /** Without one, it makes a new list. */
  list?: PriceList;
  onSaved(list: PriceList): void;
  onClose(): void;
}

export function PriceListSheet({
  list,
  onSaved,
  onClose,
}: PriceListSheetProps): ReactElement {
  const t = useT('prices');
  const run = useRun();
  const {workspace} = useWorkspace();
  const [base] = useState(list);
  const form = useForm({
    schema: createPriceList.schema,
    initialValues: {
      name: base?.name ?? '',
      pricesIncludeVat: (base ?? workspace).pricesIncludeVat,
    },
    onSubmit: input =>
      (base
        ? run(
            'updatePriceList',
            {...input, id: base.id, baseVersion: base.version},
            base,
          )
        : run('createPriceList', input)
      ).then(onSaved),
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t(base ? 'list.edit' : 'lists.new')}
        onClose={onClose}
        footer={<SubmitButton grow label={t('common:save')} />}
      >
        <FormTextField
          name="name"
          label={t('list.name')}
          placeholder={t('list.nameExample')}
          autoFocus={!base}
        />
        <FormChoiceField
          name="pricesIncludeVat"
          label={t('titles.prices')}
          hint={base && t('list.kindHint')}
          options={[
            {value: false, label: t('withoutVat')},
            {value: true, label: t('withVat')},
          ]}
        />
        <FormError />
      </FormSheet>
    </Form>
  );
}
