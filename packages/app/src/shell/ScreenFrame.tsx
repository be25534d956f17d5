import {makeStyles, useIsWide} from '@erp/ui';
import {useNavigation} from '@react-navigation/native';
import {
  memo,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Platform, View} from 'react-native';
import {useOptionalWorkspace} from '../data';
import {NotAllowed, useT, useText} from '../shared';
import {Crash} from './Crash';
import {
  Header,
  SetHeaderContext,
  type HeaderAction,
  type HeaderOptions,
} from './Header';
import {useAppNavigation} from './navigation';
import {useRegistry, type RegisteredScreen} from './registry';
import {InPaneContext} from './selection';
import {useStage} from './stage';
import {PageTitle} from './PageTitle';

const Bands = memo(function SteadyBands(): ReactElement[] {
  return useRegistry().modules.flatMap(({name, band: Band}) =>
    Band ? [<Band key={name} />] : [],
  );
});

/** The header and the app-wide band around a screen. `children` keeps its identity, so a new header does not render it again. */
export function ScreenFrame({
  screen,
  children,
}: {
  screen: RegisteredScreen;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const t = useT();
  const text = useText();
  const wide = useIsWide();
  const inPane = useContext(InPaneContext);
  const stage = useStage();
  const isOwner = useOptionalWorkspace()?.may('administer');
  const {navigate, goBack} = useAppNavigation();
  const navigator = useNavigation();
  const [options, setOptions] = useState<HeaderOptions>({});
  const title = options.title ?? text(screen.title);

  const depth = navigator.getState()?.index ?? 0;
  const isRoot =
    Boolean(screen.tab) ||
    !navigator.canGoBack() ||
    (wide && Boolean(screen.rail) && depth <= 1);
  const back: HeaderAction = inPane
    ? {icon: 'close', label: t('close'), onPress: goBack}
    : {icon: 'arrow-left', label: t('back'), onPress: goBack};
  const settings = screen.tab &&
    !wide && {
      icon: 'cog-outline' as const,
      label: t('settings'),
      onPress: () => navigate('Settings'),
    };

  return (
    <View style={styles.frame}>
      {Platform.OS === 'web' && !inPane && <PageTitle title={title} />}
      {!screen.bare && (
        <Header
          title={title}
          subtitle={options.subtitle}
          level={inPane ? 2 : 1}
          leading={isRoot && !inPane ? undefined : back}
          actions={[...(options.actions ?? []), settings]}
        />
      )}
      {stage === 'member' && !inPane && <Bands />}
      <SetHeaderContext value={setOptions}>
        <ErrorBoundary FallbackComponent={Crash}>
          {screen.ownerOnly && !isOwner ? <NotAllowed /> : children}
        </ErrorBoundary>
      </SetHeaderContext>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  frame: {flex: 1, backgroundColor: palette.screen},
}));
