import {Failure} from '@erp/client';
import {Refusal, type RefusalBody} from '@erp/domain';
import {currentLanguage} from './i18n/language';

/** What to show for a thrown error: its message, and its fields' messages by path. */
export function describeFailure(
  error: unknown,
): Pick<RefusalBody, 'message' | 'fields'> {
  if (error instanceof Refusal) return error.toBody(currentLanguage());
  if (error instanceof Failure) return error.body;
  return {message: error instanceof Error ? error.message : String(error)};
}
