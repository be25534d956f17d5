import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {ListRow} from '../cards/ListRow';
import {size, space} from '../theme/metrics';
import {makeStyles} from '../theme/theme';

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
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

export function Checkbox({
  label,
  hideLabel,
  value,
  onChange,
}: ToggleProps & {hideLabel?: boolean}): ReactElement {
  const styles = useStyles();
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
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            title={option.label}
            subtitle={option.description}
            onPress={() => onChange(option.value)}
            trailing={
              <Icon
                name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                tone={chosen ? 'primary' : 'muted'}
              />
            }
          />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: 14,
    backgroundColor: palette.outline,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: palette.tones.primary.solid,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: palette.surface,
  },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    minWidth: size.target,
  },
  alone: {justifyContent: 'center'},
  label: {flexShrink: 1},
}));
