import {
  downloadedXmlQuestion,
  invoiceObstacle,
  needsCancellingAtProvider,
  type Invoice,
} from '@erp/domain';
import {ActionMenu, ConfirmSheet, Notice, showToast} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useCommand, withRetryToast} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useEarlierNumber} from '../../restores';

/** Cancelling, or the reason why it cannot be done yet. */
export function InvoiceMenu({
  invoice,
  visible,
  onClose,
}: {
  invoice: Invoice;
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const t = useT('invoices');
  const format = useFormat();
  const cancelInvoice = useCommand('cancelInvoice');
  const [asking, setAsking] = useState(false);
  const earlierNumber = useEarlierNumber(invoice);
  const obstacle = invoiceObstacle(invoice, 'cancel');

  const atProvider = needsCancellingAtProvider(invoice);
  const question = downloadedXmlQuestion(invoice);

  async function cancel(): Promise<void> {
    await cancelInvoice({
      id: invoice.id,
      baseVersion: invoice.version,
      ...(question && {cancelledAtProvider: true}),
    });
    setAsking(false);
    showToast({message: t(atProvider ? 'cancel.asked' : 'cancel.done')});
  }

  return (
    <>
      <ActionMenu
        {...{visible, onClose}}
        title={invoice.number ?? t('draftTitle')}
        actions={[
          ...earlierNumber.actions,
          {
            icon: 'close-circle-outline',
            tone: 'error',
            label: t('cancel.action'),
            description: obstacle ? format.wording(obstacle) : undefined,
            disabled: obstacle !== null,
            onPress: () => setAsking(true),
          },
        ]}
      />
      {earlierNumber.sheet}
      <ConfirmSheet
        visible={asking}
        tone="error"
        title={t('cancel.title')}
        message={t(atProvider ? 'cancel.messageAtProvider' : 'cancel.message')}
        cancelLabel={t('cancel.keep')}
        confirmLabel={t(question ? 'cancel.hereToo' : 'cancel.action')}
        onConfirm={() => withRetryToast(cancel)}
        onClose={() => setAsking(false)}
      >
        {question && (
          <Notice tone="caution" message={format.wording(question)} />
        )}
      </ConfirmSheet>
    </>
  );
}
