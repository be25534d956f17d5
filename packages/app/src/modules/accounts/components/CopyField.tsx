import {IconButton, showToast, TextField} from '@erp/ui';
import Clipboard from '@react-native-clipboard/clipboard';
import type {ReactElement} from 'react';
import {useT} from '../../../shared';

export function CopyField({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  const t = useT();
  function copy(): void {
    Clipboard.setString(value);
    showToast({message: t('copied')});
  }
  return (
    <TextField
      readOnly
      selectTextOnFocus
      label={label}
      value={value}
      trailing={
        <IconButton
          icon="content-copy"
          tone="primary"
          label={t('copy')}
          onPress={copy}
        />
      }
    />
  );
}
