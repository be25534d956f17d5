import {newWorkspaceSchema} from '@erp/domain';
import {Card, Column, ScrollScreen, Text} from '@erp/ui';
import {useState, type ReactElement, type ReactNode} from 'react';
import {getCurrencies, getTimeZone} from 'react-native-localize';
import {isFailure, newId, useSession} from '../../../data';
import {
  Form,
  FORM_WIDTH,
  FormError,
  SubmitButton,
  useForm,
  useT,
} from '../../../shared';
import {WorkspaceFields} from '../components/WorkspaceFields';

const STANDARD_VAT = '20';

export function CreateWorkspaceForm({
  above,
  below,
}: {
  above?: ReactNode;
  below?: ReactNode;
}): ReactElement {
  const t = useT('accounts');
  const {createWorkspace, loadWorkspaces, chooseWorkspace} = useSession();
  // Kept across tries, so that trying again after a lost answer cannot create a second one.
  const [id] = useState(() => newId());
  const form = useForm({
    schema: newWorkspaceSchema,
    initialValues: {
      name: '',
      taxNumber: '',
      currency: getCurrencies()[0] ?? 'TRY',
      defaultVat: STANDARD_VAT,
      pricesIncludeVat: false,
    },
    toInput: values => ({...values, id, timeZone: getTimeZone()}),
    onSubmit: input =>
      createWorkspace(input).catch(async (error: unknown) => {
        if (!isFailure(error, 'ID_TAKEN')) throw error;
        await loadWorkspaces();
        await chooseWorkspace(id);
      }),
  });
  return (
    <Form form={form}>
      <ScrollScreen maxWidth={FORM_WIDTH}>
        {above}
        <Card>
          <Column gap="lg">
            <Text tone="muted">{t('workspaces.intro')}</Text>
            <WorkspaceFields />
            <FormError />
            <SubmitButton label={t('titles.createWorkspace')} />
          </Column>
        </Card>
        {below}
      </ScrollScreen>
    </Form>
  );
}

export function CreateWorkspaceScreen(): ReactElement {
  return <CreateWorkspaceForm />;
}
