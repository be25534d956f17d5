import {
  ChoiceField,
  TextField,
  type ChoiceFieldProps,
  type TextFieldProps,
} from '@erp/ui';
import {getIn, useFormikContext} from 'formik';
import {useContext, useEffect, useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {DateField, type DateFieldProps} from './DateField';
import {DecimalField} from './DecimalField';
import {InputsContext} from './Form';

type Bound<Props> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'ref'
> & {name: string};

/** One field of the surrounding `Form`. Its error shows once it has been left, or a save was tried. */
export function useFormField<Value>(name: string): {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
} {
  const {values, errors, touched, submitCount, setFieldValue} =
    useFormikContext();
  const error: unknown = getIn(errors, name);
  return {
    value: getIn(values, name) as Value,
    onChange: value => void setFieldValue(name, value),
    error:
      typeof error === 'string' && (submitCount > 0 || getIn(touched, name))
        ? error
        : undefined,
  };
}

/** Enter moves to the next field, and in the last one saves. */
function useTyping({
  name,
  multiline,
  onBlur,
}: Bound<TextFieldProps>): Pick<
  TextFieldProps,
  'ref' | 'blurOnSubmit' | 'onSubmitEditing' | 'onBlur'
> {
  const ref = useRef<TextInput>(null);
  const inputs = useContext(InputsContext);
  const {values, setFieldTouched, submitForm, isSubmitting} =
    useFormikContext();
  useEffect(() => {
    inputs.set(name, ref);
    return () => void inputs.delete(name);
  }, [inputs, name]);

  function advance(): void {
    const all = [...inputs.values()];
    const next = all[all.indexOf(ref) + 1];
    if (next) next.current?.focus();
    else if (!isSubmitting) void submitForm();
  }

  return {
    ref,
    blurOnSubmit: false,
    onSubmitEditing: multiline ? undefined : advance,
    onBlur(event) {
      // Passing through an empty field is no mistake yet.
      if (getIn(values, name)) void setFieldTouched(name);
      onBlur?.(event);
    },
  };
}

export function FormTextField(props: Bound<TextFieldProps>): ReactElement {
  const {name, ...field} = props;
  const {value, onChange, error} = useFormField<string | null>(name);
  const typing = useTyping(props);
  return (
    <TextField
      {...typing}
      {...field}
      onBlur={typing.onBlur}
      value={value ?? ''}
      onChangeText={onChange}
      error={error ?? field.error}
    />
  );
}

/** The form holds a plain decimal such as `12.5`, whichever mark was typed. */
export function FormDecimalField(props: Bound<TextFieldProps>): ReactElement {
  const {name, ...field} = props;
  const {value, onChange, error} = useFormField<string | number | null>(name);
  const typing = useTyping(props);
  return (
    <DecimalField
      {...typing}
      {...field}
      onBlur={typing.onBlur}
      value={String(value ?? '')}
      onChange={onChange}
      error={error ?? field.error}
    />
  );
}

export function FormChoiceField<T>({
  name,
  ...field
}: Bound<ChoiceFieldProps<T>>): ReactElement {
  return <ChoiceField {...field} {...useFormField<T>(name)} />;
}

/** The form does not save while a date is half typed. */
export function FormDateField({
  name,
  ...field
}: Bound<DateFieldProps>): ReactElement {
  const {registerField, unregisterField} = useFormikContext();
  const fault = useRef<string>(undefined);
  useEffect(() => {
    registerField(name, {validate: () => fault.current});
    return () => unregisterField(name);
  }, [name, registerField, unregisterField]);
  return (
    <DateField
      {...field}
      {...useFormField<string>(name)}
      onFault={message => (fault.current = message)}
    />
  );
}
