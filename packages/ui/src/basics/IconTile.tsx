import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {steady} from './steady';
import {sharedStyle} from '../theme/sharedStyle';

/** An icon on a tinted square, to lead a row, a figure or an empty state. Paper's is slower (`npm run bench controls`). */
export const IconTile = steady(function SteadyIconTile({
  icon,
  tone = 'primary',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const {tint, text} = usePalette().tones[tone];
  return (
    <View style={tileStyle(size, tint)}>
      <Icon name={icon} size={size * 0.6} color={text} />
    </View>
  );
});

const tileStyle = sharedStyle((side: number, backgroundColor: string) => ({
  width: side,
  height: side,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: side / 3.5,
  backgroundColor,
}));
