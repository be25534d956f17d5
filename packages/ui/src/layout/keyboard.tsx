import type {ReactElement} from 'react';
import type {ScrollViewProps, ViewProps} from 'react-native';
import * as Keyboard from 'react-native-keyboard-controller';

/** An action bar with its totals stands between the keyboard and the field. */
const BAR_CLEARANCE = 150;

export const AboveKeyboard = (props: ViewProps): ReactElement => (
  <Keyboard.KeyboardAvoidingView
    automaticOffset
    behavior="padding"
    {...props}
  />
);

/** Keeps the focused field in view. A `FlatList` of fields takes it as `renderScrollComponent`. */
export const FieldScrollView = (
  props: ScrollViewProps,
): ReactElement<ScrollViewProps> => (
  <Keyboard.KeyboardAwareScrollView bottomOffset={BAR_CLEARANCE} {...props} />
);
