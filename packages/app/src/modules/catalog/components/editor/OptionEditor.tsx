import {
  giveExisting,
  moveOption,
  optionNameFault,
  removeOption,
  renameOption,
  valueOfExisting,
  type DraftOption,
} from '@erp/domain';
import {
  ActionMenu,
  ChoiceField,
  Column,
  ConfirmSheet,
  IconButton,
  Notice,
  Row,
  TextField,
  useIsWide,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {useEditor, useEditorStore} from './store';
import {ValuesField} from './ValuesField';

interface OptionEditorProps {
  option: DraftOption;
  options: DraftOption[];
  usualValues: string[];
}

export function OptionEditor({
  option,
  options,
  usualValues,
}: OptionEditorProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const wide = useIsWide();
  const store = useEditorStore();
  const {key, name, values} = option;
  const existing = useEditor(state => valueOfExisting(state.draft, key));
  const [menuOpen, setMenuOpen] = useState(false);
  const [kept, setKept] = useState<string>();

  const at = options.indexOf(option);
  const fault = optionNameFault(options, option);
  const choices = values.map(each => ({value: each.key, label: each.name}));
  const move = (by: number): void =>
    store.rearrange(draft => moveOption(draft, key, by));
  const remove = (valueKey?: string): void =>
    store.rearrange(draft => removeOption(draft, key, valueKey));

  return (
    <Column gap="sm">
      <Row align="flex-start" gap="xs">
        <TextField
          grow
          hideLabel
          autoFocus={name === ''}
          label={t('options.name', {position: at + 1})}
          placeholder={t('options.namePlaceholder')}
          icon="tune-variant"
          value={name}
          error={fault ? format.wording(fault) : undefined}
          onChangeText={text =>
            store.change(draft => renameOption(draft, key, text))
          }
        />
        <IconButton
          icon="dots-vertical"
          label={t('options.menu', {name})}
          onPress={() => setMenuOpen(true)}
        />
      </Row>
      <ValuesField
        option={option}
        usual={usualValues}
        // On a phone the keyboard would cover the offered values.
        autoFocus={wide && name !== '' && values.length === 0}
      />
      {option.isNew && existing !== undefined && (
        <Notice
          title={t('options.existing')}
          message={t('options.existingHint')}
        >
          <ChoiceField
            hideLabel
            label={t('options.existing')}
            options={choices}
            value={existing}
            onChange={value =>
              store.rearrange(draft => giveExisting(draft, key, value))
            }
          />
        </Notice>
      )}
      <ActionMenu
        visible={menuOpen}
        title={name || t('options.name', {position: at + 1})}
        onClose={() => setMenuOpen(false)}
        actions={[
          at > 0 && {
            icon: 'arrow-up',
            label: t('options.moveUp'),
            onPress: () => move(-1),
          },
          at < options.length - 1 && {
            icon: 'arrow-down',
            label: t('options.moveDown'),
            onPress: () => move(1),
          },
          {
            icon: 'trash-can-outline',
            tone: 'error',
            label: t('options.remove'),
            onPress: () =>
              option.isNew || values.length < 2
                ? remove()
                : setKept(values[0]?.key),
          },
        ]}
      />
      <ConfirmSheet
        visible={kept !== undefined}
        title={t('options.remove')}
        message={t('options.keep')}
        confirmLabel={t('common:remove')}
        onClose={() => setKept(undefined)}
        onConfirm={() => remove(kept)}
      >
        <ChoiceField
          label={name}
          options={choices}
          value={kept}
          onChange={setKept}
        />
      </ConfirmSheet>
    </Column>
  );
}
