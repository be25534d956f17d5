import type {ParseKeys, TFunction} from 'i18next';
import type {en} from './common';

/** One namespace per module. Each module adds its own by declaration merging. */
export interface Namespaces {
  common: typeof en;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Namespaces;
  }
}

export type Namespace = keyof Namespaces;
type Every = ['common', ...Exclude<Namespace, 'common'>[]];

/** A key with its namespace, such as `orders:title`. */
export type TextKey = ParseKeys<Every>;

/** What `useT(namespace)` returns, for helpers that take it as an argument. */
export type Translate<N extends Namespace = 'common'> = TFunction<
  [N, 'common']
>;

export interface Texts {
  [key: string]: string | Texts;
}
