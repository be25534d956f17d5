import {
  E_INVOICE_SCENARIOS,
  eInvoiceProfileSchema,
  EXEMPTION_CODES,
  NO_EXEMPTION,
  type EInvoiceProfile,
} from '@erp/domain';
import {
  ErrorState,
  ListRow,
  LoadingState,
  Notice,
  Row,
  ScrollScreen,
  Section,
  showToast,
  Text,
  VERBATIM,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRecord, useRun, useWorkspace} from '../../../data';
import {
  Form,
  FormChoiceField,
  SaveBar,
  FormTextField,
  useForm,
  useLeaveGuard,
  useT,
} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useHasGateway} from '../data/gateway';

const series = {
  ...VERBATIM,
  autoCapitalize: 'characters',
  maxLength: 3,
} as const;

function CompanyFields(): ReactElement {
  const t = useT('eInvoice');
  const {navigate} = useAppNavigation();
  const {taxNumber} = useWorkspace().workspace;
  return (
    <Section title={t('profile.company')}>
      <FormTextField name="legalName" label={t('profile.legalName')} />
      <ListRow
        icon={taxNumber ? 'card-account-details-outline' : 'alert-outline'}
        title={t('profile.taxNumber')}
        subtitle={taxNumber ?? t('fix.workspace')}
        onPress={() => navigate('WorkspaceDetails')}
      />
      <FormTextField name="taxOffice" label={t('profile.taxOffice')} />
      <FormTextField name="address" label={t('profile.address')} multiline />
      <Row align="flex-start">
        <FormTextField grow name="district" label={t('profile.district')} />
        <FormTextField grow name="city" label={t('profile.city')} />
      </Row>
    </Section>
  );
}

function DocumentFields(): ReactElement {
  const t = useT('eInvoice');
  return (
    <Section title={t('profile.documents')}>
      <Text variant="caption">{t('profile.seriesHint')}</Text>
      <Row align="flex-start">
        <FormTextField
          grow
          {...series}
          name="eInvoiceSeries"
          label={t('profile.eInvoiceSeries')}
        />
        <FormTextField
          grow
          {...series}
          name="eArchiveSeries"
          label={t('profile.eArchiveSeries')}
        />
      </Row>
      <FormTextField
        {...series}
        name="internetSeries"
        label={t('common:optional', {label: t('profile.internetSeries')})}
        hint={t('profile.internetSeriesHint')}
      />
      <FormChoiceField
        name="scenario"
        label={t('profile.scenario')}
        hint={t('profile.scenarioHint')}
        options={E_INVOICE_SCENARIOS.map(value => ({
          value,
          label: t(`profile.scenarios.${value}`),
        }))}
      />
      <FormChoiceField
        name="exemptionCode"
        variant="sheet"
        label={t('profile.exemption')}
        options={EXEMPTION_CODES.map(value => ({
          value,
          label: `${value} · ${t(`profile.exemptions.${value}`)}`,
        }))}
      />
    </Section>
  );
}

function ProfileForm({
  profile,
}: {
  profile: EInvoiceProfile | null;
}): ReactElement {
  const t = useT('eInvoice');
  const {workspace} = useWorkspace();
  const {goBack} = useAppNavigation();
  const run = useRun();
  const hasGateway = useHasGateway();
  // The version that the fields were filled from, whatever arrives meanwhile.
  const [base] = useState(profile);
  const form = useForm({
    schema: eInvoiceProfileSchema,
    initialValues: {
      legalName: workspace.legalName ?? workspace.name,
      taxOffice: workspace.taxOffice ?? '',
      address: workspace.address ?? '',
      district: workspace.district ?? '',
      city: workspace.city ?? '',
      alias: '',
      eInvoiceSeries: '',
      eArchiveSeries: '',
      internetSeries: '',
      scenario: E_INVOICE_SCENARIOS[0],
      exemptionCode: NO_EXEMPTION,
      ...base,
      apiKey: '',
    },
    async onSubmit(input) {
      // Version 0 lets the server notice a colleague's first profile too.
      const baseVersion = base?.version ?? 0;
      await run(
        'saveEInvoiceProfile',
        {...input, baseVersion},
        base ?? undefined,
      );
      showToast({message: t('common:saved')});
      guard.release();
      goBack();
    },
  });
  const guard = useLeaveGuard(form.dirty);
  return (
    <Form form={form}>
      <ScrollScreen footer={<SaveBar />}>
        {!hasGateway && <Notice message={t('profile.noGateway')} />}
        <CompanyFields />
        <Section title={t('profile.provider')}>
          <FormTextField
            {...VERBATIM}
            name="alias"
            label={t('profile.alias')}
            hint={t('profile.aliasHint')}
          />
          <FormTextField
            {...VERBATIM}
            secureTextEntry
            autoComplete="new-password"
            name="apiKey"
            label={t('profile.apiKey')}
            hint={t(
              base?.hasApiKey ? 'profile.apiKeyKept' : 'profile.apiKeyHint',
            )}
          />
        </Section>
        <DocumentFields />
      </ScrollScreen>
      {guard.sheet}
    </Form>
  );
}

export function EInvoiceProfileScreen(): ReactElement {
  const {id} = useWorkspace().workspace;
  const {data, error, retry} = useRecord('eInvoiceProfiles', id);
  if (data !== undefined) return <ProfileForm profile={data} />;
  return error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <LoadingState />
  );
}
