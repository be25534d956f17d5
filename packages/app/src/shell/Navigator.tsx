import {EmptyState, Screen, useIsWide, useTheme} from '@erp/ui';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigation,
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useT} from '../shared';
import {useAccess} from './access';
import {existsAt, homeOf, linkingOf, NOT_FOUND, TABS} from './linking';
import {Rail} from './Rail';
import {useRegistry} from './registry';
import {RouteScreen} from './RouteScreen';
import {Tabs} from './Tabs';
import {useSeat} from './useSeat';

const Stack = createNativeStackNavigator();

interface LayoutProps {
  state: NavigationState;
  navigation: {dispatch: (action: NavigationAction) => void};
  children: ReactNode;
}

function Layout({state, navigation, children}: LayoutProps): ReactElement {
  const wide = useIsWide();
  const inside = useAccess().stage === 'member';
  const {modules} = useRegistry();
  return (
    <View style={styles.layout}>
      {wide && inside && <Rail state={state} dispatch={navigation.dispatch} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
      {inside &&
        modules.map(
          ({name, overlay: Overlay}) => Overlay && <Overlay key={name} />,
        )}
    </View>
  );
}

const renderLayout = (props: LayoutProps): ReactElement => (
  <Layout {...props} />
);

function NotFound(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        message={t('shell.notFound')}
        action={{
          label: t('shell.goHome'),
          onPress: () =>
            navigation.dispatch(CommonActions.reset({routes: [{name: TABS}]})),
        }}
      />
    </Screen>
  );
}

export function Navigator(): ReactElement {
  const t = useT();
  const registry = useRegistry();
  const {stage} = useAccess();
  const {dark, palette} = useTheme();
  const seat = useSeat(registry);
  const home = homeOf(registry, stage);
  const linking = useMemo(() => linkingOf(registry, home), [registry, home]);
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        primary: palette.tones.primary.solid,
        background: palette.screen,
        card: palette.surface,
        text: palette.text,
        border: palette.divider,
      },
    };
  }, [dark, palette]);

  return (
    <NavigationContainer
      key={seat.key}
      initialState={seat.initialState}
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: options =>
          [options?.title, t('appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        layout={renderLayout}
        screenOptions={{headerShown: false}}
      >
        {stage === 'member' && <Stack.Screen name={TABS} component={Tabs} />}
        {registry.screens
          .filter(screen => !screen.tab && existsAt(screen, stage))
          .map(({name}) => (
            <Stack.Screen key={name} name={name} component={RouteScreen} />
          ))}
        {stage === 'member' && (
          <Stack.Screen name={NOT_FOUND} component={NotFound} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  layout: {flex: 1, flexDirection: 'row'},
  main: {flex: 1, minWidth: 0},
});
