import {productCounts} from '@erp/client';
import {startStockCount, type GroupFilter} from '@erp/domain';
import {Button, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useRun} from '../../../data';
import {
  Form,
  FormError,
  FormSheet,
  FormTextField,
  useForm,
  useFormat,
  useT,
} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {GroupFilterFields} from '../../catalog';

export function NewCountSheet({onClose}: {onClose: () => void}): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const run = useRun();
  const {navigate} = useAppNavigation();
  const [groups, setGroups] = useState<GroupFilter>({});
  const size = useLocalQuery(productCounts, groups, {keepPrevious: true}).data;
  const form = useForm({
    schema: startStockCount.schema,
    initialValues: {
      name: t('counts.usualName', {date: format.date(format.today())}),
    },
    async onSubmit({name}) {
      const {id} = await run('startStockCount', {name, ...groups});
      onClose();
      navigate('StockCount', {id});
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t('counts.new')}
        onClose={onClose}
        footer={
          <Button grow label={t('counts.start')} onPress={form.submitForm} />
        }
      >
        <FormTextField name="name" label={t('counts.name')} />
        <GroupFilterFields
          value={groups}
          onChange={change => setGroups({...groups, ...change})}
        />
        {size && (
          <Text bold>{t('counts.scope', format.plural(size.variants))}</Text>
        )}
        <Text variant="caption">{t('counts.how')}</Text>
        <FormError />
      </FormSheet>
    </Form>
  );
}
