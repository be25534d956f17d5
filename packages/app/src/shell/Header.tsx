import {
  Button,
  IconButton,
  makeStyles,
  space,
  Text,
  useIsWide,
  useSteadyHandler,
  type IconName,
} from '@erp/ui';
import {
  createContext,
  useContext,
  useLayoutEffect,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** Spells the label out beside the icon. A phone has room for one such action. */
  showLabel?: boolean;
  disabled?: boolean;
}

export interface HeaderOptions {
  /** In place of the title that the module declared. */
  title?: string;
  subtitle?: string;
  /** Empty entries are skipped, so they can be conditional. */
  actions?: readonly (HeaderAction | false | null | undefined)[];
}

export const SetHeaderContext = createContext<(options: HeaderOptions) => void>(
  () => {},
);

/** Sets the screen's title and header buttons. Call it in one component of the screen. */
export function useHeader(options: HeaderOptions): void {
  const setHeader = useContext(SetHeaderContext);
  const press = useSteadyHandler((place: number) =>
    (options.actions?.[place] || undefined)?.onPress(),
  );
  // Without its handlers, so that the header is drawn again only when it looks different.
  const look = JSON.stringify(options);
  useLayoutEffect(() => {
    const {actions, ...titles} = JSON.parse(look) as HeaderOptions;
    setHeader({
      ...titles,
      actions: actions?.map(
        (action, place) => action && {...action, onPress: () => press(place)},
      ),
    });
  }, [setHeader, look, press]);
  useLayoutEffect(() => () => setHeader({}), [setHeader]);
}

export function Header({
  title,
  subtitle,
  actions = [],
  leading,
  level,
}: HeaderOptions & {leading?: HeaderAction; level: 1 | 2}): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <View style={[styles.ground, {paddingTop: useSafeAreaInsets().top}]}>
      <View style={styles.bar}>
        {leading && (
          <IconButton
            icon={leading.icon}
            label={leading.label}
            onPress={leading.onPress}
          />
        )}
        <View style={[styles.titles, !leading && styles.inset]}>
          <Text
            variant="title"
            heading={level}
            numberOfLines={1}
            style={!leading && styles.large}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions.map(action => {
          if (!action) return null;
          const {showLabel, ...button} = action;
          return showLabel ? (
            <Button key={action.label} compact variant="text" {...button} />
          ) : (
            <IconButton key={action.label} {...button} />
          );
        })}
        {wide && <View style={styles.edge} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  ground: {
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  titles: {flex: 1, paddingHorizontal: space.xs},
  inset: {paddingLeft: space.md},
  large: {fontSize: 21, lineHeight: 26},
  edge: {width: space.xs},
}));
