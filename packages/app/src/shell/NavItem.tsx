import {
  Icon,
  makeStyles,
  radius,
  space,
  steadyControl,
  Text,
  Touchable,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useText} from '../shared';
import type {RegisteredScreen} from './registry';

/** An entry of the bottom tabs or of the side rail. */
export const NavItem = steadyControl(function SteadyNavItem({
  screen,
  active,
  onPress,
  grow,
}: {
  screen: RegisteredScreen;
  active: boolean;
  onPress: () => void;
  grow?: boolean;
}): ReactElement {
  const styles = useStyles();
  const text = useText();
  const icon =
    (active ? screen.tab?.activeIcon : screen.tab?.icon) ?? screen.rail?.icon;
  const tone = active ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      onPress={onPress}
      style={[styles.item, grow && styles.grow]}
    >
      <View style={[styles.pill, active && styles.active]}>
        {icon && <Icon name={icon} size={24} tone={tone} />}
      </View>
      <Text
        variant="small"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {text(screen.title)}
      </Text>
    </Touchable>
  );
});

const useStyles = makeStyles(palette => ({
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  grow: {flex: 1},
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
  active: {backgroundColor: palette.tones.primary.tint},
}));
