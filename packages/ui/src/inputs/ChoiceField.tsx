import {useState, type ReactElement} from 'react';
import {ChipRow} from '../buttons/Chip';
import {Sheet} from '../overlays/Sheet';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';
import {RadioList, type Choice} from './Toggles';

export interface ChoiceFieldProps<T> extends FieldProps {
  options: readonly Choice<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** `chips` shows a few short choices at once; `sheet` opens a list. */
  variant?: 'chips' | 'sheet';
  placeholder?: string;
  disabled?: boolean;
}

const MOST_CHIPS = 5;

export function ChoiceField<T>({
  options,
  value,
  onChange,
  variant,
  placeholder,
  disabled,
  ...frame
}: ChoiceFieldProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  if (
    (variant ?? (options.length > MOST_CHIPS ? 'sheet' : 'chips')) === 'chips'
  ) {
    return (
      <FieldFrame {...frame}>
        <ChipRow
          wrap
          label={frame.label}
          options={options.map(option => ({...option, disabled}))}
          value={value}
          onChange={onChange}
        />
      </FieldFrame>
    );
  }
  return (
    <>
      <PickerField
        {...frame}
        text={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={frame.label} onClose={() => setOpen(false)}>
        <RadioList
          label={frame.label}
          options={options}
          value={value}
          onChange={chosen => {
            setOpen(false);
            onChange(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
