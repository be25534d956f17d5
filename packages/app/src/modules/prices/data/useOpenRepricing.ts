import {keepUnfinished, type RepricingScope} from '@erp/client';
import {useStore, withRetryToast} from '../../../data';
import {useAppNavigation} from '../../../shell';

/** 500 selected ids fit in no URL, so the scope waits on the device. */
export const SCOPE_KEY = 'repricing-scope';

export function useOpenRepricing(): (scope: RepricingScope) => Promise<void> {
  const {local} = useStore();
  const {navigate} = useAppNavigation();
  return scope =>
    withRetryToast(async () => {
      await keepUnfinished(local, SCOPE_KEY, scope);
      navigate('Reprice');
    });
}
