import {issueNeighbours} from '@erp/client';
import {
  backdatingOf,
  issueDateOf,
  issueInvoice,
  dateFault,
  type Backdating,
  type CalendarDate,
  type Invoice,
} from '@erp/domain';
import {ActionBar, Button, ConfirmSheet, Row, showToast, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useCommand, useIsOnline, useStore} from '../../../data';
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
  const format = useFormat();
  const today = format.today();
  const store = useStore();
  const online = useIsOnline();
  const issue = useCommand('issueInvoice');
  const [question, setQuestion] = useState<{
    reasons: Backdating[];
    answer: (isMeant: boolean) => void;
  }>();

  async function isDateMeant(issueDate: CalendarDate): Promise<boolean> {
    const {kind, orderId} = invoice;
    const neighbours = await store.read(issueNeighbours, {
      kind,
      orderId,
      issueDate,
    });
    const reasons = backdatingOf(issueDate, neighbours);
    // An impossible date is refused, which needs no question.
    if (reasons.length === 0 || dateFault(issueDate, 'happened', today))
      return true;
    return new Promise<boolean>(answer =>
      setQuestion({reasons, answer}),
    ).finally(() => setQuestion(undefined));
  }

  const form = useForm({
    schema: issueInvoice.schema,
    initialValues: {
      issueDate: issueDateOf(invoice, today),
      supplierNumber: invoice.supplierNumber ?? '',
    },
    toInput: values => ({...values, id: invoice.id}),
    async onSubmit(input) {
      if (!(await isDateMeant(input.issueDate ?? today))) return;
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
      {question && (
        <ConfirmSheet
          tone="caution"
          title={t('issue.backdated', {
            date: format.date(form.values.issueDate),
          })}
          cancelLabel={t('issue.changeDate')}
          confirmLabel={t('issue.anyway')}
          onConfirm={() => question.answer(true)}
          onClose={() => question.answer(false)}
        >
          {question.reasons.map(({before, number, date}) => (
            <Text key={before}>
              {t(`issue.before.${before}`, {number, date: format.date(date)})}
            </Text>
          ))}
        </ConfirmSheet>
      )}
      {guard.sheet}
    </Form>
  );
}
