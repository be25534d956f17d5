import {isFailure} from '@erp/client';
import {showToast} from '@erp/ui';
import {describeFailure} from '../shared/failure';
import {i18n} from '../shared/i18n/language';

/** Shows an error as a toast. `retry` is offered where trying again could help. */
export function showFailure(error: unknown, retry?: () => unknown): void {
  const mayPass = !isFailure(error) || error.isPassing;
  showToast({
    tone: 'error',
    message: describeFailure(error).message,
    action:
      retry && mayPass ? {label: i18n.t('retry'), onPress: retry} : undefined,
  });
}

/** Does the work; a failure becomes a toast whose Retry does all of it again. */
export async function withRetryToast(
  work: () => Promise<unknown>,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    showFailure(error, () => withRetryToast(work));
  }
}
