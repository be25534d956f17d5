import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {steady} from './steady';
import {sharedStyle} from '../theme/sharedStyle';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Our own, since rows hold several: Paper's chip takes eight times as long (`npm run bench controls`). */
export const Badge = steady(function SteadyBadge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const {solid, fill, onFill} = usePalette().tones[tone];
  return (
    <View style={badgeStyle(solid, fill)}>
      {icon && <Icon name={icon} size={14} color={onFill} />}
      <Text variant="small" numberOfLines={1} color={onFill}>
        {label}
      </Text>
    </View>
  );
});

const badgeStyle = sharedStyle(
  (borderColor: string, backgroundColor: string) => ({
    borderColor,
    backgroundColor,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radius.control,
  }),
);
