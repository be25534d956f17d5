import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {Icon, type IconName} from './Icon';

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
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size / 3.5, backgroundColor},
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
