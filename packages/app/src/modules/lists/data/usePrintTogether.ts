import {MOST_PRINTED_TOGETHER} from '@erp/domain';
import {showToast} from '@erp/ui';
import {Platform} from 'react-native';
import {useStore} from '../../../data';
import {files} from '../../../device';
import {useT} from '../../../shared';

/** Hands over the PDF that a route such as `/invoices/pdf` makes of several records. */
export function usePrintTogether(): (
  path: string,
  ids: string[],
) => Promise<void> {
  const t = useT('lists');
  const store = useStore();
  return async (path, ids) => {
    if (ids.length > MOST_PRINTED_TOGETHER)
      return showToast({
        tone: 'error',
        message: t('print.tooMany', {most: MOST_PRINTED_TOGETHER}),
      });
    // The server draws it, so it would lack what is still in the queue.
    if ((await store.countUnsent()) > 0) await store.syncer.sync();
    const pdf = await store.remote.download(path, {ids: ids.join(',')});
    const file = {...pdf, name: pdf.name ?? 'documents.pdf'};
    // A phone prints from its share sheet.
    await (Platform.OS === 'web' ? files.save(file) : files.share(file));
  };
}
