import type {ReactElement} from 'react';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import type {Tone} from '../theme/palette';
import {useLabels} from '../theme/UiProvider';
import {Sheet, type SheetProps} from './Sheet';

export interface ConfirmSheetProps extends Pick<
  SheetProps,
  'visible' | 'title' | 'onClose' | 'children' | 'testID'
> {
  /** What will happen. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** `error` for what cannot be undone. */
  tone?: Tone;
  /** The caller closes the sheet, so that it can stay open on a failure. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  tone,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const labels = useLabels();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            grow
            variant="outlined"
            tone="neutral"
            label={cancelLabel ?? labels.cancel}
            onPress={sheet.onClose}
          />
          <Button grow tone={tone} label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}
