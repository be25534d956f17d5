import {defineQuery} from '@erp/client';
import {
  isCurrencyFixed,
  updateWorkspace,
  type EInvoiceProfile,
} from '@erp/domain';
import {
  Card,
  Column,
  ErrorState,
  LoadingState,
  ScrollScreen,
  showToast,
} from '@erp/ui';
import {omitBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useRecord, useRun, useWorkspace} from '../../../data';
import {
  Form,
  FORM_WIDTH,
  SaveBar,
  useForm,
  useLeaveGuard,
  useT,
} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {CompanySection, companyValues} from '../components/CompanySection';
import {TimeZoneField} from '../components/TimeZoneField';
import {WorkspaceFields} from '../components/WorkspaceFields';

const currencyFixed = defineQuery<null, boolean>({
  name: 'currencyFixed',
  reads: ['orders', 'accountEntries'],
  run: ({records}) => isCurrencyFixed(records),
});

function DetailsForm({
  profile,
}: {
  profile: EInvoiceProfile | null;
}): ReactElement {
  const t = useT('accounts');
  const {goBack} = useAppNavigation();
  const run = useRun();
  // The version that the form started from, so that a colleague's edit meanwhile is noticed.
  const [seen] = useState(useWorkspace().workspace);
  const {id, version, name, taxNumber, currency, defaultVat, timeZone} = seen;
  const isFixed = useLocalQuery(currencyFixed, null).data;
  const [company] = useState<Record<string, string>>(() =>
    companyValues(seen, profile),
  );
  const form = useForm({
    schema: updateWorkspace.schema,
    initialValues: {
      ...company,
      name,
      taxNumber: taxNumber ?? '',
      currency,
      pricesIncludeVat: seen.pricesIncludeVat,
      defaultVat: String(defaultVat),
      timeZone,
    },
    // Details left as they were are not sent: the e-invoice profile may have changed them meanwhile.
    toInput: values => ({
      ...omitBy(values, (value, key) => value === company[key]),
      id,
      baseVersion: version,
    }),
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
      <ScrollScreen maxWidth={FORM_WIDTH} footer={<SaveBar />}>
        <Card>
          <Column gap="lg">
            <WorkspaceFields currencyFixed={isFixed} />
            <TimeZoneField />
          </Column>
        </Card>
        <CompanySection />
        {guard.sheet}
      </ScrollScreen>
    </Form>
  );
}

export function WorkspaceDetailsScreen(): ReactElement {
  const profile = useRecord('eInvoiceProfiles', useWorkspace().workspace.id);
  if (profile.error)
    return <ErrorState error={profile.error} onRetry={profile.retry} />;
  return profile.data === undefined ? (
    <LoadingState />
  ) : (
    <DetailsForm profile={profile.data} />
  );
}
