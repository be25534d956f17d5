import {defineQuery} from '@erp/client';
import {isCurrencyFixed, updateWorkspace} from '@erp/domain';
import {Card, Column, ScrollScreen, showToast} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useRun, useWorkspace} from '../../../data';
import {Form, SaveBar, useForm, useLeaveGuard, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {PAGE_WIDTH} from '../components/layout';
import {TimeZoneField} from '../components/TimeZoneField';
import {WorkspaceFields} from '../components/WorkspaceFields';

const currencyFixed = defineQuery<null, boolean>({
  name: 'currencyFixed',
  reads: ['orders'],
  run: ({records}) => isCurrencyFixed(records),
});

export function WorkspaceDetailsScreen(): ReactElement {
  const t = useT('accounts');
  const {goBack} = useAppNavigation();
  const run = useRun();
  // The version that the form started from, so that a colleague's edit meanwhile is noticed.
  const [seen] = useState(useWorkspace().workspace);
  const {id, version, name, taxNumber, currency, defaultVat, timeZone} = seen;
  const isFixed = useLocalQuery(currencyFixed, null).data;
  const form = useForm({
    schema: updateWorkspace.schema,
    initialValues: {
      name,
      taxNumber: taxNumber ?? '',
      currency,
      defaultVat: String(defaultVat),
      timeZone,
    },
    toInput: values => ({...values, id, baseVersion: version}),
    async onSubmit(input) {
      await run('updateWorkspace', input, seen);
      showToast({message: t('common:saved')});
      guard.release();
      goBack();
    },
  });
  const guard = useLeaveGuard(form.dirty);
  return (
    <Form form={form}>
      <ScrollScreen maxWidth={PAGE_WIDTH} footer={<SaveBar />}>
        <Card>
          <Column gap="lg">
            <WorkspaceFields currencyFixed={isFixed} />
            <TimeZoneField />
          </Column>
        </Card>
        {guard.sheet}
      </ScrollScreen>
    </Form>
  );
}
