import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Our own, since rows hold several: Paper's chip takes eight times as long (`npm run bench controls`). */
export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const {solid, fill, onFill} = usePalette().tones[tone];
  return (
    <View style={[styles.badge, {borderColor: solid, backgroundColor: fill}]}>
      {icon && <Icon name={icon} size={14} color={onFill} />}
      <Text variant="small" numberOfLines={1} style={{color: onFill}}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
