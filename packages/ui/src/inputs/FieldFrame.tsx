import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Column} from '../basics/Stack';
import {Text} from '../basics/Text';
import {radius, size, space} from '../theme/metrics';
import {makeStyles} from '../theme/theme';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a grid's cells. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  hint,
  grow,
  style,
  noteId,
  children,
}: FieldProps & {noteId?: string; children: ReactNode}): ReactElement {
  return (
    <Column gap="xs" grow={grow} style={style}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text id={noteId} role="alert" variant="caption" tone="error">
          {error}
        </Text>
      ) : hint ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useInputStyles = makeStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target + 2,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  focused: {
    borderColor: palette.tones.primary.solid,
    boxShadow: `0 0 0 2px ${palette.tones.primary.fill}`,
  },
  invalid: {borderColor: palette.tones.error.solid},
  invalidFocused: {boxShadow: `0 0 0 2px ${palette.tones.error.fill}`},
  locked: {backgroundColor: palette.sunken, borderColor: palette.divider},
  // The box shows the focus, so the browser's own ring is off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 80,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  lead: {marginLeft: space.md, marginRight: -space.xs},
  suffix: {marginRight: space.md, marginLeft: -space.xs},
  picked: {gap: space.sm, paddingHorizontal: space.md},
  pickedText: {flex: 1},
}));
