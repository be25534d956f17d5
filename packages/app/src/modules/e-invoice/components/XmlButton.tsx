import {E_DOCUMENT_TYPES, type EDocumentType, type Invoice} from '@erp/domain';
import {ActionMenu, Button} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useStore, withRetryToast} from '../../../data';
import {files} from '../../../device';
import {useT} from '../../../shared';

/** With no gateway to look the buyer up, the first download asks which document to make. */
export function XmlButton({invoice}: {invoice: Invoice}): ReactElement {
  const t = useT('eInvoice');
  const store = useStore();
  const [asking, setAsking] = useState(false);
  const download = (type?: EDocumentType): Promise<void> =>
    withRetryToast(async () => {
      const file = await store.online(remote =>
        remote.download(`/invoices/${invoice.id}/einvoice/xml`, {type}),
      );
      await files.save({...file, name: file.name ?? `${invoice.number}.xml`});
    });
  return (
    <>
      <Button
        variant="text"
        icon="download-outline"
        label={t('xml.download')}
        onPress={() => (invoice.eDocument ? download() : setAsking(true))}
      />
      <ActionMenu
        visible={asking}
        title={t('xml.question')}
        subtitle={t('xml.warning')}
        onClose={() => setAsking(false)}
        actions={E_DOCUMENT_TYPES.map(type => ({
          icon: type === 'eInvoice' ? 'domain' : 'account-outline',
          label: t(`xml.${type}`),
          onPress: () => download(type),
        }))}
      />
    </>
  );
}
