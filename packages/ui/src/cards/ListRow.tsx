import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Column} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {steadyControl} from '../basics/steady';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  /** In place of the chevron; `null` for nothing. */
  trailing?: ReactNode;
}

/** A row inside a card or a sheet: a setting, a menu entry, a choice. */
export const ListRow = steadyControl(function SteadyListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  style,
  disabled,
  ...touchable
}: ListRowProps): ReactElement {
  const Box = touchable.onPress ? Touchable : View;
  return (
    // Not faded when it is off, since its subtitle says why.
    <Box {...touchable} resting={disabled} style={[styles.row, style]}>
      {icon && (
        <IconTile icon={icon} tone={disabled ? 'neutral' : tone} size={36} />
      )}
      <Column grow gap="none">
        <Text tone={disabled ? 'muted' : tone === 'error' ? tone : 'plain'}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Column>
      {value !== undefined && (
        <Text tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined
        ? touchable.onPress && <Icon name="chevron-right" />
        : trailing}
    </Box>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingVertical: 6,
    borderRadius: radius.control,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
  },
  value: {maxWidth: '50%'},
});
