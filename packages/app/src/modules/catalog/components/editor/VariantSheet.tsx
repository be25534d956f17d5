import {labeller, rowHasValue} from '@erp/domain';
import {Button, Sheet} from '@erp/ui';
import type {ReactElement} from 'react';
import {ScanSheet, useT} from '../../../../shared';
import {useEditor, useEditorStore} from './store';
import {VariantFields} from './VariantFields';

/** The open row's fields, or the camera for its barcode. */
export function VariantSheet(): ReactElement | null {
  const t = useT('catalog');
  const store = useEditorStore();
  const open = useEditor(state => state.open);
  const row = useEditor(state => state.draft.rows[state.open?.index ?? -1]);
  if (!open || !row) return null;

  const {draft, scope} = store.state;
  const title = labeller(draft.options)(row.picks) || t('fields.variant');
  const close = (): void => store.set({open: undefined});
  const next = draft.rows.findIndex(
    (each, at) => at > open.index && each.on && rowHasValue(each, scope),
  );
  if (open.scanning) {
    return (
      <ScanSheet
        title={title}
        onClose={close}
        onScan={barcode => {
          close();
          store.editRow(open.index, {barcode});
        }}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <>
          {next >= 0 && (
            <Button
              grow
              variant="outlined"
              label={t('form.next')}
              onPress={() => store.set({open: {index: next}})}
            />
          )}
          <Button grow label={t('common:done')} onPress={close} />
        </>
      }
    >
      <VariantFields key={open.index} index={open.index} row={row} />
    </Sheet>
  );
}
