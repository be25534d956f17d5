import {MOST_PRINTED_TOGETHER} from '@erp/domain';
import {showToast} from '@erp/ui';
import {usePrint} from '../../../data';
import {useT} from '../../../shared';

/** Hands over the PDF that a route such as `/invoices/pdf` makes of several records. */
export function usePrintTogether(): (
  path: string,
  ids: string[],
) => Promise<void> {
  const t = useT('lists');
  const print = usePrint();
  return async (path, ids) => {
    if (ids.length > MOST_PRINTED_TOGETHER)
      return showToast({
        tone: 'error',
        message: t('print.tooMany', {most: MOST_PRINTED_TOGETHER}),
      });
    await print(path, {ids: ids.join(',')});
  };
}
