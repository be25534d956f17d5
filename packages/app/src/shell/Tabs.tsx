import {makeStyles, useIsWide} from '@erp/ui';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {Platform, View, type ViewStyle} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useT} from '../shared';
import {NavItem} from './NavItem';
import {useRegistry} from './registry';
import {RouteScreen} from './RouteScreen';

const Tab = createBottomTabNavigator();

function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const t = useT();
  const registry = useRegistry();
  if (useIsWide()) return null;
  return (
    <View
      role="tablist"
      aria-label={t('shell.navigation')}
      style={[styles.bar, {paddingBottom: insets.bottom}]}
    >
      {state.routes.map((route, index) => {
        const screen = registry.find(route.name);
        return (
          screen && (
            <NavItem
              key={route.key}
              grow
              screen={screen}
              active={index === state.index}
              onPress={() => navigation.navigate(route.name, route.params)}
            />
          )
        );
      })}
    </View>
  );
}

// A browser stacks the tabs, where the keyboard would reach the covered ones. Unlike `display`, this keeps their layout.
const covered = Platform.select({web: {visibility: 'hidden'} as ViewStyle});

function TabScene({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const isOpen = useIsFocused();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  // The tab bar already keeps clear of the home bar, so the screens above it need not.
  const left = useMemo(
    () => (wide ? insets : {...insets, bottom: 0}),
    [insets, wide],
  );
  return (
    <View style={[styles.scene, !isOpen && covered]}>
      <SafeAreaInsetsContext value={left}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);
const renderScreen = ({children}: {children: ReactNode}): ReactElement => (
  <TabScene>{children}</TabScene>
);

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenLayout={renderScreen}
      screenOptions={{headerShown: false}}
    >
      {useRegistry()
        .screens.filter(screen => screen.tab)
        .map(({name}) => (
          <Tab.Screen key={name} name={name} component={RouteScreen} />
        ))}
    </Tab.Navigator>
  );
}

const useStyles = makeStyles(palette => ({
  scene: {flex: 1},
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
}));
