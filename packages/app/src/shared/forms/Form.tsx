import {fieldErrorsOf, validate} from '@erp/domain';
import {Notice} from '@erp/ui';
import {
  FormikProvider,
  getIn,
  setIn,
  useFormik,
  useFormikContext,
  type FormikContextType,
  type FormikErrors,
  type FormikValues,
} from 'formik';
import {mapValues, partition} from 'es-toolkit';
import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import type {TextInput} from 'react-native';
import type {Schema} from 'yup';
import {describeFailure} from '../failure';
import {useLanguage} from '../i18n/language';

interface FormOptions<Values, Input> {
  /** The domain's schema, the one that the server checks too. */
  schema: Schema<Input>;
  initialValues: Values;
  /** Where the input is more than the values, such as an edit's `id` and `baseVersion`. */
  toInput?: (values: Values) => unknown;
  /** Gets the cleaned input. What it throws is shown: beside the fields that it names, or else by `FormError`. */
  onSubmit: (input: Input, values: Values) => Promise<unknown>;
}

type FormState<Values> = FormikContextType<Values>;

const nested = <Values,>(byPath: [string, string][]): FormikErrors<Values> =>
  byPath.reduce((errors, [path, message]) => setIn(errors, path, message), {});

export function useForm<Values extends FormikValues, Input>({
  schema,
  initialValues,
  toInput = values => values,
  onSubmit,
}: FormOptions<Values, Input>): FormState<Values> {
  const language = useLanguage();
  return useFormik<Values>({
    initialValues,
    // A refusal from the server stays beside its field until something is changed.
    validateOnBlur: false,
    validate: values =>
      nested(
        Object.entries(
          mapValues(
            fieldErrorsOf(schema, toInput(values)),
            wording => wording[language],
          ),
        ),
      ),
    async onSubmit(values, {setErrors, setStatus}) {
      setStatus(undefined);
      try {
        await onSubmit(validate(schema, toInput(values)), values);
      } catch (error) {
        const {message, fields = {}} = describeFailure(error);
        const [placed, unplaced] = partition(
          Object.entries(fields),
          ([path]) => getIn(values, path) !== undefined,
        );
        setErrors(nested(placed));
        if (placed.length === 0 || unplaced.length > 0) setStatus(message);
      }
    },
  });
}

/** The form's text fields by name, in the order that they appeared. */
export const InputsContext = createContext(
  new Map<string, RefObject<TextInput | null>>(),
);

/** Binds the `Form…` fields inside it. After a refused save it moves to the first bad field. */
export function Form<Values>({
  form,
  children,
}: {
  form: FormState<Values>;
  children: ReactNode;
}): ReactElement {
  const [inputs] = useState(
    () => new Map<string, RefObject<TextInput | null>>(),
  );
  const {submitCount, isSubmitting, errors} = form;
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting)
      [...inputs].find(([name]) => getIn(errors, name))?.[1].current?.focus();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- errors also change while typing, which must not move the focus
  }, [submitCount, isSubmitting]);
  return (
    <FormikProvider value={form}>
      <InputsContext value={inputs}>{children}</InputsContext>
    </FormikProvider>
  );
}

/** Why the last save failed, where no single field is to blame. */
export function FormError(): ReactElement | null {
  const message: unknown = useFormikContext().status;
  return typeof message === 'string' ? (
    <Notice tone="error" message={message} />
  ) : null;
}
