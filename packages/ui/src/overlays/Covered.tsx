import {createContext, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

export const CoveredContext = createContext(false);

/** While `when` holds, hides its content and any sheet in it, and keeps their screens mounted. */
export function Covered({
  when,
  children,
}: {
  when: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={when ? styles.hidden : styles.shown}>
      <CoveredContext value={when}>{children}</CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({shown: {flex: 1}, hidden: {display: 'none'}});
