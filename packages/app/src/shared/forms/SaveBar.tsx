import {ActionBar, Button} from '@erp/ui';
import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useT} from '../i18n/language';
import {FormError} from './Form';

/** The foot of a form's screen: Save, and why the last try failed. */
export function SaveBar(): ReactElement {
  const t = useT();
  const {isSubmitting, submitForm} = useFormikContext();
  return (
    <ActionBar summary={<FormError />}>
      <Button grow label={t('save')} busy={isSubmitting} onPress={submitForm} />
    </ActionBar>
  );
}
