import {type CSSProperties, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DatePickerProps} from './DatePicker';

/** The browser's own date input lies unseen over the field, so its calendar and its keyboard entry both work. */
export function DatePicker({
  value,
  onChange,
  min = '1900-01-01',
  max = '9999-12-31',
  label,
  children,
}: DatePickerProps): ReactElement {
  // While the input has the focus it holds what is typed, which passes through years such as 0020.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <View style={typed !== null && styles.focused}>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        required
        aria-label={label}
        value={typed ?? value}
        min={min}
        max={max}
        style={overlay}
        onFocus={() => setTyped(value)}
        onBlur={() => setTyped(null)}
        onClick={event => event.currentTarget.showPicker()}
        onChange={({target}) => {
          setTyped(current => (current === null ? null : target.value));
          if (target.validity.valid) onChange(target.value);
        }}
      />
    </View>
  );
}

const overlay: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  focused: {outlineStyle: 'solid', outlineWidth: 2, borderRadius: 7},
});
