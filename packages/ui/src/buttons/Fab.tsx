import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FAB} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {paperIcon, type IconName} from '../basics/Icon';
import {counted} from '../basics/inputCount';
import {space} from '../theme/metrics';
import {mainActionColor, ON_MAIN_ACTION} from '../theme/palette';
import {useSinglePress} from './useSinglePress';
import {steadyControl} from '../basics/steady';

const SIDE = 58;
/** The room that a list keeps under its last row for the button. */
export const FAB_CLEARANCE = SIDE + space.xxl;

interface FabProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

/** The floating + of a list screen. Put it last in the screen. */
export const Fab = steadyControl(function SteadyFab({
  label,
  onPress,
  icon = 'plus',
}: FabProps): ReactElement {
  const {press} = useSinglePress(onPress);
  return (
    <FAB
      animated={false}
      accessibilityLabel={label}
      icon={paperIcon(icon)}
      customSize={SIDE}
      color={ON_MAIN_ACTION}
      onPress={counted(press)}
      style={[styles.fab, {bottom: space.lg + useSafeAreaInsets().bottom}]}
    />
  );
});

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: space.lg,
    borderRadius: SIDE / 2,
    backgroundColor: mainActionColor('primary'),
  },
});
