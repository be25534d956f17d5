import {EmptyState} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from './i18n/language';

/** In place of a screen that the user's role may not open. */
export function NotAllowed(): ReactElement {
  return (
    <EmptyState icon="lock-outline" message={useT()('shell.notAllowed')} />
  );
}
