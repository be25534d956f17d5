import {
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {counted} from '../basics/inputCount';
import {Text} from '../basics/Text';
import {useFocusWhenShown} from '../overlays/sheetFocus';
import {usePalette} from '../theme/theme';
import {FieldFrame, useInputStyles, type FieldProps} from './FieldFrame';
import {steadyControl} from '../basics/steady';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A unit or a currency sign after the text. */
  suffix?: string;
  /** Buttons inside the box, after the text. */
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** For codes, addresses and secrets, which a keyboard must not correct. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

/** react-native-web selects only after a delay, by when a quick typist's first key is in, and the second replaces it. */
function selectAll(target: unknown): void {
  const input = target as {
    value: string;
    select(): void;
    matches(selector: string): boolean;
  };
  const {value} = input;
  input.select();
  // Safari drops a selection that is made during a click.
  setTimeout(
    () => input.value === value && input.matches(':focus') && input.select(),
  );
}

/** Choose the keypad with `inputMode`. Our own, since grids hold hundreds: Paper's is half as slow again. */
export const TextField = steadyControl(function SteadyTextField({
  label,
  hideLabel,
  error,
  hint,
  grow,
  style,
  icon,
  suffix,
  trailing,
  inputStyle,
  boxStyle,
  onFocus,
  onBlur,
  selectTextOnFocus,
  onChangeText,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useInputStyles();
  const palette = usePalette();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const own = useRef<TextInput>(null);
  useImperativeHandle(ref, () => own.current as TextInput, []);
  useFocusWhenShown(own, input.autoFocus);
  const described = {
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? noteId : undefined,
  };
  return (
    <FieldFrame {...{label, hideLabel, error, hint, grow, style, noteId}}>
      <View
        style={[
          styles.box,
          boxStyle,
          input.readOnly && styles.locked,
          focused && styles.focused,
          Boolean(error) && [styles.invalid, focused && styles.invalidFocused],
        ]}
      >
        {icon && (
          <View style={styles.lead}>
            <Icon name={icon} size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          {...described}
          {...input}
          ref={own}
          onChangeText={text => counted(() => onChangeText?.(text))()}
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
          onFocus={event => {
            if (selectTextOnFocus && Platform.OS === 'web')
              selectAll(event.target);
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            inputStyle,
          ]}
        />
        {suffix ? (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
});
