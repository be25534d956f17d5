import {issueInvoice, type Invoice} from '@erp/domain';
import {ActionBar, Button, Row, showToast, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useCommand, useIsOnline} from '../../../data';
import {
  Form,
  FormDateField,
  FormError,
  FormTextField,
  useForm,
  useFormat,
  useLeaveGuard,
  useT,
} from '../../../shared';

/** A draft's next step. The date is preset, so issuing is one tap. */
export function IssueBar({invoice}: {invoice: Invoice}): ReactElement {
  const t = useT('invoices');
  const today = useFormat().today();
  const online = useIsOnline();
  const issue = useCommand('issueInvoice');
  const form = useForm({
    schema: issueInvoice.schema,
    initialValues: {
      issueDate: invoice.issueDate ?? today,
      supplierNumber: invoice.supplierNumber ?? '',
    },
    toInput: values => ({...values, id: invoice.id}),
    async onSubmit(input) {
      const {number} = await issue(input);
      showToast({message: t('issue.done', {number})});
    },
  });
  const guard = useLeaveGuard(
    form.values.supplierNumber !== form.initialValues.supplierNumber,
  );
  return (
    <Form form={form}>
      <ActionBar
        summary={
          <>
            <Row align="flex-start" gap="md">
              <FormDateField
                grow
                name="issueDate"
                label={t('fields.issueDate')}
                max={today}
              />
              {invoice.kind === 'purchase' && (
                <FormTextField
                  grow
                  name="supplierNumber"
                  label={t('fields.supplierNumber')}
                  autoCapitalize="characters"
                  autoComplete="off"
                  // Enter must not issue: there is no way back from that.
                  onSubmitEditing={undefined}
                />
              )}
            </Row>
            <FormError />
            {!online && (
              <Text variant="caption" tone="caution">
                {t('common:needsConnection')}
              </Text>
            )}
          </>
        }
      >
        <Button
          grow
          icon="check-decagram-outline"
          label={t('issue.action')}
          disabled={!online}
          onPress={form.submitForm}
        />
      </ActionBar>
      {guard.sheet}
    </Form>
  );
}
