import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {radius, size, space, useIsWide} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {steadyControl} from '../basics/steady';
import {edge, ground} from '../theme/sharedStyle';

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts rather than toggles. */
  selected?: boolean;
  tone?: Tone;
  count?: number | string;
  icon?: IconName;
  /** After the label, such as `close` on a chip that a tap removes. */
  trailingIcon?: IconName;
  disabled?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
  tabIndex?: 0 | -1;
}

/** On Paper's ripple. Its chip takes four times as long (`npm run bench controls`), and cannot be a radio in a browser. */
export const Chip = steadyControl(function SteadyChip({
  label,
  selected,
  tone = 'primary',
  count,
  icon,
  trailingIcon,
  role,
  ...rest
}: ChipProps): ReactElement {
  const palette = usePalette();
  const {solid, fill, onFill} = palette.tones[tone];
  const restingEdge = tone === 'primary' ? palette.divider : fill;
  const color = selected ? onFill : palette.text;
  return (
    <Touchable
      {...rest}
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          edge(selected ? solid : restingEdge),
          ground(selected ? fill : palette.surface),
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          numberOfLines={1}
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={selected ? color : undefined}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
});

export interface ChipOption<T> extends Pick<
  ChipProps,
  'label' | 'tone' | 'count' | 'icon' | 'disabled'
> {
  value: T;
}

interface ChipRowProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Breaks onto more lines instead of scrolling sideways. */
  wrap?: boolean;
}

/** Chips of which one is chosen, such as a list's status filter. */
export function ChipRow<T>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipRowProps<T>): ReactElement {
  // A mouse cannot scroll sideways.
  const wraps = useIsWide() || wrap;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, wraps && styles.wrap]}
    >
      {options.map(({value: own, ...option}) => (
        <Chip
          key={String(own)}
          {...option}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderRadius: radius.chip,
  },
  label: {flexShrink: 1},
  row: {flexDirection: 'row', columnGap: 6},
  wrap: {flexWrap: 'wrap'},
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md},
  scrolled: {paddingHorizontal: space.md},
});
