import {Button, type ButtonProps} from '@erp/ui';
import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';

/** Sends the surrounding `Form`, and is busy until that is done, also when Enter sent it. */
export function SubmitButton(
  button: Omit<ButtonProps, 'onPress' | 'busy'>,
): ReactElement {
  const {isSubmitting, submitForm} = useFormikContext();
  return <Button {...button} busy={isSubmitting} onPress={submitForm} />;
}
