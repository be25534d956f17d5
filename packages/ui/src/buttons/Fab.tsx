import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable} from '../basics/Touchable';
import {space} from '../theme/metrics';
import {makeStyles, usePalette} from '../theme/theme';
import {useSinglePress} from './useSinglePress';

const SIDE = 58;
/** The room that a list keeps under its last row for the button. */
export const FAB_CLEARANCE = SIDE + space.xxl;

interface FabProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

/** The floating + of a list screen. Put it last in the screen. */
export function Fab({label, onPress, icon = 'plus'}: FabProps): ReactElement {
  const styles = useStyles();
  const {press} = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={press}
      style={[styles.fab, {bottom: space.lg + useSafeAreaInsets().bottom}]}
    >
      <Icon name={icon} size={30} color={usePalette().surface} />
    </Touchable>
  );
}

const useStyles = makeStyles(palette => ({
  fab: {
    position: 'absolute',
    right: space.lg,
    width: SIDE,
    height: SIDE,
    borderRadius: SIDE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tones.primary.solid,
    boxShadow: `0 4px 12px ${palette.tones.primary.solid}66`,
  },
}));
