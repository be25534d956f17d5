import {makeStyles, space} from '@erp/ui';
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useT} from '../shared';
import {isUnder, TABS} from './linking';
import {Logo} from './Logo';
import {NavItem} from './NavItem';
import {useRegistry, type RegisteredScreen} from './registry';

/** The wide window's navigation. It stands beside the stack, so it stays in view on every screen. */
export function Rail({
  state,
  dispatch,
}: {
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
}): ReactElement {
  const styles = useStyles();
  const t = useT();
  const registry = useRegistry();
  const insets = useSafeAreaInsets();
  const tabs = registry.screens.filter(screen => screen.tab);
  const entries = [
    ...tabs,
    ...registry.screens.filter(({rail}) => rail && !rail.last),
    ...registry.screens.filter(({rail}) => rail?.last),
  ];

  const [base] = state.routes;
  const tabRoutes = base?.state?.routes;
  const top = registry.find(state.routes[state.index]?.name ?? TABS);
  const activeName =
    entries.find(entry => entry === top || isUnder(top, entry))?.name ??
    state.routes.findLast(route => registry.find(route.name)?.rail)?.name ??
    tabRoutes?.[base?.state?.index ?? 0]?.name ??
    tabs[0]?.name;

  function open({name, tab}: RegisteredScreen): void {
    const params = tabRoutes?.find(route => route.name === name)?.params;
    if (tab)
      dispatch(
        CommonActions.navigate(TABS, {screen: name, params}, {pop: true}),
      );
    else
      dispatch(
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [
            ...state.routes.slice(0, 1),
            state.routes.find(route => route.name === name) ?? {name},
          ],
        } as NavigationState),
      );
  }

  return (
    <ScrollView
      role="navigation"
      style={styles.rail}
      contentContainerStyle={[
        styles.content,
        {paddingTop: insets.top + space.sm},
      ]}
    >
      <View style={styles.logo}>
        <Logo size={40} />
      </View>
      <View
        role="tablist"
        aria-label={t('shell.navigation')}
        style={styles.entries}
      >
        {entries.map(screen => (
          <View
            key={screen.name}
            style={screen.name === 'Settings' && styles.foot}
          >
            <NavItem
              screen={screen}
              active={screen.name === activeName}
              onPress={() => open(screen)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(palette => ({
  rail: {
    width: 92,
    flexGrow: 0,
    flexShrink: 0,
    borderRightWidth: 1,
    borderRightColor: palette.divider,
    backgroundColor: palette.surface,
  },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.xs,
    paddingBottom: space.sm,
  },
  logo: {alignItems: 'center'},
  entries: {flex: 1, gap: space.xs},
  foot: {marginTop: 'auto'},
}));
