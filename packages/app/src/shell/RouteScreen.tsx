import {makeStyles, useIsWide} from '@erp/ui';
import {
  useIsFocused,
  useNavigation,
  CommonActions,
  type Route,
} from '@react-navigation/native';
import {memo, useEffect, type ComponentType, type ReactElement} from 'react';
import {View} from 'react-native';
import {isEqual} from 'es-toolkit';
import {useRegistry, type RegisteredScreen} from './registry';
import {ScreenFrame} from './ScreenFrame';
import {
  InPaneContext,
  SelectedIdContext,
  selecting,
  selectionOf,
  withoutSelection,
  type Params,
} from './selection';

interface FramedProps {
  screen: RegisteredScreen;
  params: Params;
}

const Framed = memo(
  function FramedScreen({screen, params}: FramedProps): ReactElement {
    const Content = screen.component as ComponentType<{params: Params}>;
    return (
      <ScreenFrame screen={screen}>
        <Content params={params} />
      </ScreenFrame>
    );
  },
  (before, after) =>
    before.screen === after.screen && isEqual(before.params, after.params),
);

/** A list, and on a wide window its selected record beside it. */
function ListAndDetail({
  screen,
  detail,
  params,
}: FramedProps & {detail: RegisteredScreen}): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const focused = useIsFocused();
  const navigation = useNavigation();
  const selection = selectionOf(params);

  // A narrow window has no room beside the list, so a selection that came with the URL opens on top.
  useEffect(() => {
    const selected = selectionOf(params);
    if (wide || !focused || !selected) return;
    navigation.dispatch(CommonActions.setParams(selecting(undefined, params)));
    navigation.dispatch(CommonActions.navigate(detail.name, selected));
  }, [wide, focused, params, navigation, detail]);

  return (
    <View style={styles.split}>
      <View style={wide && selection ? styles.list : styles.fill}>
        <SelectedIdContext value={wide ? selection?.id : undefined}>
          <Framed screen={screen} params={withoutSelection(params)} />
        </SelectedIdContext>
      </View>
      {wide && selection && (
        <View style={styles.fill}>
          <InPaneContext value>
            <Framed key={selection.id} screen={detail} params={selection} />
          </InPaneContext>
        </View>
      )}
    </View>
  );
}

const NO_PARAMS: Params = {};

/** What the navigators render for every route. */
export function RouteScreen({
  route,
}: {
  route: Route<string>;
}): ReactElement | null {
  const registry = useRegistry();
  const screen = registry.find(route.name);
  if (!screen) return null;
  const params = (route.params as Params | undefined) ?? NO_PARAMS;
  const detail = screen.detail && registry.find(screen.detail);
  return detail ? (
    <ListAndDetail screen={screen} detail={detail} params={params} />
  ) : (
    <Framed screen={screen} params={params} />
  );
}

const useStyles = makeStyles(palette => ({
  split: {flex: 1, flexDirection: 'row', backgroundColor: palette.screen},
  fill: {flex: 1, minWidth: 0},
  list: {
    width: '48%',
    minWidth: 400,
    maxWidth: 760,
    borderRightWidth: 1,
    borderRightColor: palette.divider,
  },
}));
