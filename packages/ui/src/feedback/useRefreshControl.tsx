import {useState, type ReactElement} from 'react';
import {Platform, RefreshControl, type RefreshControlProps} from 'react-native';
import {usePalette} from '../theme/theme';

/** Pull to refresh, spinning until the promise settles. Browsers have no such gesture. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const {solid} = usePalette().tones.primary;
  if (!onRefresh || Platform.OS === 'web') return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={solid}
      colors={[solid]}
    />
  );
}
