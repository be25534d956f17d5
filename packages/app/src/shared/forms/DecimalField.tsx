import {
  exact,
  readTypedNumber,
  toQuantity,
  toTypedNumber,
  type Language,
} from '@erp/domain';
import {
  QuantityStepper,
  TextField,
  type QuantityStepperProps,
  type TextFieldProps,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLanguage, useT} from '../i18n/language';
import {useScanGuard} from './scans';

interface NumberValue {
  /** A plain decimal such as `12.5`, or empty. Text that is no number is passed on as typed, for the schema to refuse. */
  value: string;
  onChange: (value: string) => void;
}

const isPlain = (value: string): boolean => /^-?\d+(\.\d+)?$/.test(value);

const textOf = (value: string, language: Language): string =>
  isPlain(value) ? toTypedNumber(value, language) : value;

type TypingProps = Pick<TextFieldProps, 'hint' | 'onBlur' | 'onSubmitEditing'>;

/** Keeps what was typed, such as `2,`, on screen for as long as it still stands for the value. */
function useTypedNumber(
  {value, onChange}: NumberValue,
  {hint, onBlur, onSubmitEditing}: TypingProps,
): TypingProps & {value: string; onChangeText: (text: string) => void} {
  const t = useT();
  const language = useLanguage();
  const [typed, setTyped] = useState<{
    text: string;
    value: string;
    language: Language;
  }>();
  const stands =
    typed?.language === language &&
    (typed.value === value ||
      (isPlain(value) && typed.value === toQuantity(value)));
  const text = stands ? typed.text : textOf(value, language);
  const read = stands ? readTypedNumber(text, language) : null;
  const guard = useScanGuard(text, next => {
    const meant = readTypedNumber(next, language)?.value ?? next.trim();
    setTyped({text: next, value: meant, language});
    onChange(meant);
  });
  return {
    value: text,
    hint: read?.ambiguous
      ? t('form.readAs', {value: toTypedNumber(read.value, language)})
      : hint,
    onChangeText: guard.onChangeText,
    onSubmitEditing: event => guard.finish(() => onSubmitEditing?.(event)),
    onBlur(event) {
      guard.finish();
      onBlur?.(event);
    },
  };
}

type DecimalFieldProps = NumberValue &
  Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'>;

/** A number field that takes either decimal mark, and says how it read a form such as `1.234`. */
export function DecimalField({
  value,
  onChange,
  ...field
}: DecimalFieldProps): ReactElement {
  const typing = useTypedNumber({value, onChange}, field);
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      autoComplete="off"
      {...field}
      {...typing}
    />
  );
}

interface DecimalStepperProps
  extends
    NumberValue,
    Omit<
      QuantityStepperProps,
      'value' | 'onChange' | 'onChangeText' | 'onStep'
    > {
  /** Where − and + stop. Typing is not limited. */
  min?: string;
  max?: string;
}

export function DecimalStepper({
  value,
  onChange,
  min = '0',
  max,
  ...field
}: DecimalStepperProps): ReactElement {
  const typing = useTypedNumber({value, onChange}, field);
  const now = exact(isPlain(value) ? value : 0);
  function step(by: number): void {
    const next = now.plus(by);
    onChange(
      next.lt(min)
        ? min
        : max !== undefined && next.gt(max)
          ? max
          : toQuantity(next),
    );
  }
  return (
    <QuantityStepper
      canDecrease={now.gt(min)}
      canIncrease={max === undefined || now.lt(max)}
      {...field}
      {...typing}
      onStep={step}
    />
  );
}
