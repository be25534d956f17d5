import {EmptyState, makeStyles, Screen, useIsWide} from '@erp/ui';
import {
  useNavigation,
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useT} from '../shared';
import {existsAt, NOT_FOUND, TABS} from './linking';
import type {Stage} from './module';
import {Rail} from './Rail';
import {useRegistry} from './registry';
import {RouteScreen} from './RouteScreen';
import {StageContext, useStage} from './stage';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator();

interface LayoutProps {
  state: NavigationState;
  navigation: {dispatch: (action: NavigationAction) => void};
  children: ReactNode;
}

function Layout({state, navigation, children}: LayoutProps): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const inside = useStage() === 'member';
  const {modules} = useRegistry();
  return (
    // In landscape the notch is at a side.
    <SafeAreaView edges={['left', 'right']} style={styles.layout}>
      {wide && inside && <Rail state={state} dispatch={navigation.dispatch} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
      {inside &&
        modules.map(
          ({name, overlay: Overlay}) => Overlay && <Overlay key={name} />,
        )}
    </SafeAreaView>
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

/** The stack of every screen that exists at this stage. */
export function Screens({stage}: {stage: Stage}): ReactElement {
  return (
    <StageContext value={stage}>
      <Stack.Navigator
        layout={renderLayout}
        screenOptions={{headerShown: false}}
      >
        {stage === 'member' && <Stack.Screen name={TABS} component={Tabs} />}
        {useRegistry()
          .screens.filter(screen => !screen.tab && existsAt(screen, stage))
          .map(({name}) => (
            <Stack.Screen key={name} name={name} component={RouteScreen} />
          ))}
        {stage === 'member' && (
          <Stack.Screen name={NOT_FOUND} component={NotFound} />
        )}
      </Stack.Navigator>
    </StageContext>
  );
}

const useStyles = makeStyles(palette => ({
  layout: {flex: 1, flexDirection: 'row', backgroundColor: palette.surface},
  main: {flex: 1, minWidth: 0},
}));
