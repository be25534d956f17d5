import {showToast} from '@erp/ui';
import {files} from '../device';
import {useText} from './i18n/language';

/** Shares a text, and says so where it was copied instead, or where neither can be done. */
export function useShareText(): (
  text: string,
  ifUnavailable: string,
) => Promise<void> {
  const word = useText();
  return async (text, ifUnavailable) => {
    const outcome = await files.shareText(text);
    if (outcome === 'copied') showToast({message: word('common:copied')});
    if (outcome === 'unavailable')
      showToast({tone: 'info', message: ifUnavailable});
  };
}
