import {
  moveValue,
  removeValue,
  renameValue,
  valueNameFault,
  type DraftOption,
} from '@erp/domain';
import {Button, IconButton, Row, Sheet, Text, TextField} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {useEditorStore} from './store';

interface ValueSheetProps {
  option: DraftOption;
  valueKey: string;
  onClose: () => void;
}

/** Renames, moves or removes one value of an option. */
export function ValueSheet({
  option,
  valueKey,
  onClose,
}: ValueSheetProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const store = useEditorStore();
  const at = option.values.findIndex(value => value.key === valueKey);
  const current = option.values[at]?.name ?? '';
  const [name, setName] = useState(current);
  const fault = valueNameFault(store.state.draft, option.key, valueKey, name);

  const move = (by: number): void =>
    store.rearrange(draft => moveValue(draft, option.key, valueKey, by));

  function leave(): void {
    if (name !== current) {
      store.rearrange(draft => renameValue(draft, option.key, valueKey, name));
    }
    onClose();
  }

  function finish(): void {
    if (!fault) leave();
  }

  return (
    <Sheet
      title={current}
      subtitle={option.name}
      onClose={leave}
      footer={
        <>
          <Button
            grow
            variant="outlined"
            tone="error"
            label={t('common:remove')}
            onPress={() => {
              onClose();
              store.rearrange(draft =>
                removeValue(draft, option.key, valueKey),
              );
            }}
          />
          <Button
            grow
            label={t('common:done')}
            disabled={Boolean(fault)}
            onPress={finish}
          />
        </>
      }
    >
      <TextField
        label={t('options.value')}
        value={name}
        error={fault ? format.wording(fault) : undefined}
        onChangeText={setName}
        onSubmitEditing={finish}
      />
      <Row justify="space-between">
        <IconButton
          variant="outlined"
          icon="arrow-left"
          label={t('options.earlier')}
          disabled={at === 0}
          onPress={() => move(-1)}
        />
        <Text role="status">
          {t('options.position', {at: at + 1, count: option.values.length})}
        </Text>
        <IconButton
          variant="outlined"
          icon="arrow-right"
          label={t('options.later')}
          disabled={at === option.values.length - 1}
          onPress={() => move(1)}
        />
      </Row>
    </Sheet>
  );
}
