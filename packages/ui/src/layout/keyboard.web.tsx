// A browser makes room for the keyboard itself.
import type {ReactElement} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

export {View as AboveKeyboard} from 'react-native';

export const FieldScrollView = (props: ScrollViewProps): ReactElement => (
  <ScrollView {...props} />
);
