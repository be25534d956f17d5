import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RadioButton, Switch} from 'react-native-paper';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {ListRow} from '../cards/ListRow';
import {size, space} from '../theme/metrics';

/** The whole row is the control, and Paper's only shows its state. */
const PICTURE = {
  'aria-hidden': true,
  inert: true,
  pointerEvents: 'none',
} as const;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
}: ToggleProps & {hint?: string}): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View {...PICTURE}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

/** On Paper's ripple. Long lists hold one a row, and Paper's takes four times as long (`npm run bench controls`). */
export function Checkbox({
  label,
  hideLabel,
  value,
  onChange,
}: ToggleProps & {hideLabel?: boolean}): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.checkbox, hideLabel && styles.alone]}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        tone={value ? 'primary' : 'muted'}
      />
      {!hideLabel && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

export interface Choice<T> {
  value: T;
  label: string;
  description?: string;
}

export function RadioList<T>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: readonly Choice<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          onPress={() => onChange(option.value)}
          trailing={
            <View {...PICTURE}>
              <RadioButton.Android
                value={option.label}
                status={option.value === value ? 'checked' : 'unchecked'}
              />
            </View>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    minWidth: size.target,
  },
  alone: {justifyContent: 'center'},
  label: {flexShrink: 1},
});
