import {Icon, usePalette} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

export function Logo({size}: {size: number}): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.logo,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: palette.tones.primary.solid,
        },
      ]}
    >
      <Icon
        name="package-variant-closed"
        size={size * 0.64}
        color={palette.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {alignItems: 'center', justifyContent: 'center'},
});
