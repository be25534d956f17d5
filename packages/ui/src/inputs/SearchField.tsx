import type {ReactElement} from 'react';
import {IconButton} from '../buttons/IconButton';
import {makeStyles} from '../theme/theme';
import {useLabels} from '../theme/UiProvider';
import {TextField, VERBATIM, type TextFieldProps} from './TextField';
import {steadyControl} from '../basics/steady';

interface SearchFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Enter, which is also how a hardware scanner ends a code. The field keeps the focus for the next one. */
  onSubmit?: (text: string) => void;
  /** Shows the camera button. */
  onScan?: () => void;
}

export const SearchField = steadyControl(function SteadySearchField({
  onSubmit,
  onScan,
  ...field
}: SearchFieldProps): ReactElement {
  const labels = useLabels();
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="magnify"
      placeholder={field.label}
      enterKeyHint="search"
      {...VERBATIM}
      blurOnSubmit={false}
      boxStyle={useStyles().box}
      onSubmitEditing={event => onSubmit?.(event.nativeEvent.text)}
      trailing={
        <>
          {field.value !== '' && (
            <IconButton
              icon="close"
              label={labels.clear}
              onPress={() => field.onChangeText('')}
            />
          )}
          {onScan && (
            <IconButton
              icon="barcode-scan"
              tone="primary"
              label={labels.scan}
              onPress={onScan}
            />
          )}
        </>
      }
      {...field}
    />
  );
});

const useStyles = makeStyles(palette => ({
  box: {
    borderColor: palette.tones.neutral.fill,
    backgroundColor: palette.screen,
  },
}));
