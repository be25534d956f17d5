import {ConfirmSheet, type ConfirmSheetProps} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from '../i18n/language';

/** Asks whether unsaved changes may be dropped. */
export function DiscardSheet(
  props: Pick<ConfirmSheetProps, 'visible' | 'onClose' | 'onConfirm'>,
): ReactElement {
  const t = useT();
  return (
    <ConfirmSheet
      {...props}
      tone="error"
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      cancelLabel={t('unsaved.keep')}
      confirmLabel={t('unsaved.discard')}
    />
  );
}
