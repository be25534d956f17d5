import {ActionBar} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from '../i18n/language';
import {FormError} from './Form';
import {SubmitButton} from './SubmitButton';

/** The foot of a form's screen: Save, and why the last try failed. */
export function SaveBar(): ReactElement {
  const t = useT();
  return (
    <ActionBar summary={<FormError />}>
      <SubmitButton grow label={t('save')} />
    </ActionBar>
  );
}
