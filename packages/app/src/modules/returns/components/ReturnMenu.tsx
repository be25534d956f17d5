import {isStandingReturn, updateReturn, type Return} from '@erp/domain';
import {ActionMenu, Button, ConfirmSheet} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun} from '../../../data';
import {
  Form,
  FormError,
  FormSheet,
  FormTextField,
  useForm,
  useT,
} from '../../../shared';
import {useOrderStep} from '../../orders';

interface Props {
  record: Return;
  onClose: () => void;
}

function NotesSheet({record, onClose}: Props): ReactElement {
  const t = useT('returns');
  const run = useRun();
  const [seen] = useState(record);
  const form = useForm({
    schema: updateReturn.schema,
    initialValues: {
      reason: seen.reason ?? '',
      documentNumber: seen.documentNumber ?? '',
    },
    toInput: values => ({...values, id: seen.id, baseVersion: seen.version}),
    onSubmit: input => run('updateReturn', input, seen).then(onClose),
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t('detail.edit')}
        onClose={onClose}
        footer={
          <Button grow label={t('common:save')} onPress={form.submitForm} />
        }
      >
        <FormTextField name="reason" label={t('fields.reason')} />
        <FormTextField
          name="documentNumber"
          label={t('fields.documentNumber')}
          hint={t('fields.documentHint')}
        />
        <FormError />
      </FormSheet>
    </Form>
  );
}

export function ReturnMenu({
  record,
  ...menu
}: Props & {visible: boolean}): ReactElement {
  const t = useT('returns');
  const run = useRun();
  const {attempt, sheet} = useOrderStep();
  const [open, setOpen] = useState<'notes' | 'cancel'>();
  const close = (): void => setOpen(undefined);

  function cancel(): Promise<void> {
    close();
    return attempt(
      override => run('cancelReturn', {id: record.id, ...override}),
      {step: 'cancel', orderId: record.orderId},
    );
  }

  return (
    <>
      <ActionMenu
        {...menu}
        title={record.number ?? t('titles.return')}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('detail.edit'),
            onPress: () => setOpen('notes'),
          },
          isStandingReturn(record) && {
            icon: 'close-circle-outline',
            tone: 'error',
            label: t('cancel.action'),
            onPress: () => setOpen('cancel'),
          },
        ]}
      />
      {open === 'notes' && <NotesSheet record={record} onClose={close} />}
      <ConfirmSheet
        visible={open === 'cancel'}
        tone="error"
        title={t('cancel.title')}
        message={t('cancel.message')}
        cancelLabel={t('cancel.keep')}
        confirmLabel={t('cancel.action')}
        onConfirm={cancel}
        onClose={close}
      />
      {sheet}
    </>
  );
}
