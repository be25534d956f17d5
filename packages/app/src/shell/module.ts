import type {Collection} from '@erp/domain';
import type {IconName} from '@erp/ui';
import type {ComponentType} from 'react';
import type {Language, Namespace, TextKey, Texts} from '../shared';

/** Every screen's name and parameters, which are strings since they live in the URL. Modules add theirs by declaration merging. */
export interface Routes {}

export type RouteName = keyof Routes;

export interface ScreenProps<N extends RouteName> {
  params: Routes[N];
}

/** How far the user has come: signed out, signed in, or inside a workspace. */
export type Stage = 'guest' | 'user' | 'member';

export interface ScreenDefinition<N extends RouteName = RouteName> {
  /** Such as `orders/:id`. Other parameters go in the query. */
  path: string;
  title: TextKey;
  component: ComponentType<ScreenProps<N>>;
  /** Makes it a bottom tab, and an entry of the side rail. */
  tab?: {icon: IconName; activeIcon: IconName};
  /** Makes it an entry of the side rail only. Those for looking back are `last`, after the day's work. */
  rail?: {icon: IconName; last?: boolean};
  /** Lists it in Settings. */
  settings?: {icon: IconName; description?: TextKey};
  /** The screen that a wide window shows beside this list. It takes an `id`. */
  detail?: RouteName;
  ownerOnly?: boolean;
  /** When the screen exists. The default is `['member']`. */
  stages?: readonly Stage[];
  /** Leaves out the header. */
  bare?: boolean;
}

/** How another module shows a kind of record that it does not know. */
export interface RecordDisplay {
  /** The screen that opens one. It takes an `id`. */
  screen?: RouteName;
  /** By field, the key under which its values are translated, such as `orders:status`. */
  choices?: Record<string, string>;
}

export interface AppModule {
  name: Namespace;
  translations: Record<Language, Texts>;
  screens?: {[N in RouteName]?: ScreenDefinition<N>};
  records?: {[Name in Collection]?: RecordDisplay};
  /** Drawn under every header, inside a workspace. */
  band?: ComponentType;
  /** Drawn once over the app, inside a workspace: sheets that no screen owns. */
  overlay?: ComponentType;
}
