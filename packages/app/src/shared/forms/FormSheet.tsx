import {Sheet, type SheetProps} from '@erp/ui';
import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {DiscardSheet} from './DiscardSheet';

/** A sheet inside a `Form`, which asks before closing drops what was entered. */
export function FormSheet({
  onClose,
  children,
  ...sheet
}: SheetProps): ReactElement {
  const {dirty} = useFormikContext();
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
