import {addOption, codeKey, MOST_OPTIONS, splitValues} from '@erp/domain';
import {Chip, Divider, Row, Section, Text} from '@erp/ui';
import {Fragment, memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useT} from '../../../../shared';
import {OptionEditor} from './OptionEditor';
import {useEditor, useEditorStore} from './store';

const PRESETS = ['size', 'colour'] as const;

export const OptionsSection = memo((): ReactElement => {
  const t = useT('catalog');
  const store = useEditorStore();
  const options = useEditor(state => state.draft.options);

  const presets = PRESETS.map(preset => ({
    name: t(`options.presets.${preset}`),
    values: splitValues(t(`options.presets.${preset}Values`)),
  }));
  const alike = (a: {name: string}) => (b: {name: string}) =>
    codeKey(a.name) === codeKey(b.name);
  const add = (name?: string): void =>
    store.rearrange(draft => addOption(draft, name));

  return (
    <Section title={t('options.title')} icon="shape-outline">
      {options.length === 0 && (
        <Text variant="caption">{t('options.intro')}</Text>
      )}
      {options.map((option, at) => (
        <Fragment key={option.key}>
          {at > 0 && <Divider />}
          <OptionEditor
            option={option}
            options={options}
            usualValues={presets.find(alike(option))?.values ?? []}
          />
        </Fragment>
      ))}
      {options.length > 0 && options.length < MOST_OPTIONS && <Divider />}
      {options.length < MOST_OPTIONS && (
        <Row wrap style={styles.presets}>
          {presets
            .filter(preset => !options.some(alike(preset)))
            .map(({name}) => (
              <Chip
                key={name}
                icon="plus"
                label={name}
                aria-label={t('options.add', {name})}
                onPress={() => add(name)}
              />
            ))}
          <Chip icon="plus" label={t('options.other')} onPress={() => add()} />
        </Row>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({presets: {rowGap: 0, marginVertical: -4}});
