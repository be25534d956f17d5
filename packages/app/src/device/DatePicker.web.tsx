import {counted, usePalette} from '@erp/ui';
import {type CSSProperties, type ReactElement, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DatePickerProps} from './DatePicker';

/** The browser's own date input lies over the field, and is seen only while it is typed in. */
export function DatePicker({
  value,
  onChange,
  unusable,
  onUnusable,
  min = '1900-01-01',
  max = '2999-12-31',
  label,
  children,
}: DatePickerProps): ReactElement {
  const palette = usePalette();
  // While the input has the focus it holds what is typed, whenever `value` may follow.
  const [typed, setTyped] = useState<string | null>(null);
  const [usesKeys, setUsesKeys] = useState(false);
  const beforeTyping = useRef(value);
  const isUnusable = unusable !== undefined;
  return (
    <View style={typed !== null && styles.focused}>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        required
        aria-label={label}
        aria-invalid={isUnusable}
        value={typed ?? unusable ?? value}
        min={min}
        max={max}
        style={{
          ...overlay,
          opacity: Number(usesKeys || isUnusable),
          color: palette.text,
          backgroundColor: palette.surface,
        }}
        onFocus={() => {
          beforeTyping.current = value;
          setTyped(unusable ?? value);
        }}
        onBlur={() => {
          setTyped(null);
          setUsesKeys(false);
        }}
        onKeyDown={counted(() => setUsesKeys(true))}
        onKeyUp={() => setUsesKeys(true)}
        onClick={event => event.currentTarget.showPicker()}
        onChange={({target}) => {
          setTyped(current => (current === null ? null : target.value));
          if (target.validity.valid) onChange(target.value);
          else onUnusable?.(target.value, beforeTyping.current);
        }}
      />
    </View>
  );
}

/** Just inside the field's border. */
const overlay: CSSProperties = {
  position: 'absolute',
  inset: 1,
  width: 'calc(100% - 2px)',
  height: 'calc(100% - 2px)',
  boxSizing: 'border-box',
  padding: '0 8px 0 12px',
  border: 0,
  borderRadius: 6,
  outline: 0,
  font: '16px system-ui, sans-serif',
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  focused: {outlineStyle: 'solid', outlineWidth: 2, borderRadius: 7},
});
