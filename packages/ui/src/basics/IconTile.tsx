import type {ReactElement} from 'react';
import {Avatar} from 'react-native-paper';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {paperIcon, type IconName} from './Icon';

/** An icon on a tinted square, to lead a row, a figure or an empty state. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const {tint, text} = usePalette().tones[tone];
  const style = {borderRadius: size / 3.5, backgroundColor: tint};
  return <Avatar.Icon icon={paperIcon(icon)} color={text} {...{size, style}} />;
}
