import {Covered, useTheme} from '@erp/ui';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSession} from '../data';
import {useT} from '../shared';
import {homeOf, linkingOf} from './linking';
import {useRegistry} from './registry';
import {Screens} from './Screens';
import {useNavigationStart} from './useNavigationStart';

function useNavigationTheme(): Theme {
  const {dark, palette} = useTheme();
  return useMemo(() => {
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
}

export function Navigator(): ReactElement {
  const t = useT();
  const registry = useRegistry();
  const theme = useNavigationTheme();
  const {key, stage, initialState} = useNavigationStart(registry);
  const home = homeOf(registry, stage);
  const linking = useMemo(() => linkingOf(registry, home), [registry, home]);
  // An expired sign-in is renewed on top of the workspace's screens, which keep their URL and what was typed.
  const expired = useSession().held !== null;
  return (
    <>
      <Covered when={expired}>
        <NavigationContainer
          key={key}
          initialState={initialState}
          linking={linking}
          theme={theme}
          documentTitle={{enabled: false}}
        >
          <Screens stage={stage} />
        </NavigationContainer>
      </Covered>
      {expired && (
        <View
          role="dialog"
          aria-modal
          aria-label={t('appName')}
          style={styles.cover}
        >
          <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
            <Screens stage="guest" />
          </NavigationContainer>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({cover: {flex: 1}});
