import {Sheet, type SheetProps} from '@erp/ui';
import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {DiscardSheet} from './DiscardSheet';

/** A sheet that asks before closing drops what was entered. */
export function GuardedSheet({
  dirty,
  onClose,
  children,
  ...sheet
}: SheetProps & {dirty: boolean}): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet {...sheet} onClose={dirty ? () => setAsking(true) : onClose}>
      {children}
      <DiscardSheet
        visible={asking}
        onClose={() => setAsking(false)}
        onConfirm={onClose}
      />
    </Sheet>
  );
}

/** A `GuardedSheet` for the `Form` around it. */
export function FormSheet(sheet: SheetProps): ReactElement {
  return <GuardedSheet {...sheet} dirty={useFormikContext().dirty} />;
}
