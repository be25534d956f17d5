import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {radius, size, space} from '../theme/metrics';
import {makeStyles, usePalette} from '../theme/theme';

interface SegmentedControlProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: T; label: string; icon?: IconName}[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** On Paper's ripple. Its segments take four times as long (`npm run bench controls`), and cannot be radios. */
export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        const color = selected ? palette.tones.primary.onFill : palette.muted;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text
              variant="label"
              bold
              align="center"
              color={color}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: palette.sunken,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  selected: {
    borderColor: palette.tones.primary.solid,
    backgroundColor: palette.tones.primary.fill,
  },
  label: {flexShrink: 1},
}));
