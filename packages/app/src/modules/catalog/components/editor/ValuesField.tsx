import {
  addUsualValue,
  codeKey,
  newValuesFault,
  splitValues,
  unclearCommaFault,
  type DraftOption,
} from '@erp/domain';
import {Chip, FieldFrame, space, useInputStyles, usePalette} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {useFormat, useT} from '../../../../shared';
import {useEditor, useEditorStore} from './store';
import {ValueSheet} from './ValueSheet';

const CHIPS_AT_FIRST = 30;
/** A comma after a digit may yet become 38,5, so that one waits for a space. */
const ENDS_A_VALUE = /(\D,|,\s|;)$/;

interface ValuesFieldProps {
  option: DraftOption;
  /** Common values, offered for one tap. */
  usual: string[];
  autoFocus: boolean;
}

/** An option's values as chips, with room to type more. */
export function ValuesField({
  option,
  usual,
  autoFocus,
}: ValuesFieldProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const input = useInputStyles();
  const palette = usePalette();
  const store = useEditorStore();
  const typed = useEditor(state => state.typedValues[option.key] ?? '');
  const [focused, setFocused] = useState(false);
  const [refused, setRefused] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const [editing, setEditing] = useState<string>();

  const label = t('options.addValues', {name: option.name});
  const chips = option.values.slice(0, showsAll ? undefined : CHIPS_AT_FIRST);
  const hidden = option.values.length - chips.length;
  const taken = new Set(option.values.map(value => codeKey(value.name)));
  const offered = usual.filter(name => !taken.has(codeKey(name)));
  const fault =
    typed !== '' &&
    typed === refused &&
    (unclearCommaFault(typed) ||
      newValuesFault(store.state.draft, option.key, splitValues(typed)));

  function take(): void {
    store.takeValues(option.key);
    setRefused(store.state.typedValues[option.key]);
  }

  return (
    <>
      <FieldFrame
        hideLabel
        label={label}
        error={fault ? format.wording(fault) : undefined}
      >
        <View
          style={[
            input.box,
            styles.box,
            focused && input.focused,
            fault && input.invalid,
          ]}
        >
          {chips.map(value => (
            <Chip
              key={value.key}
              selected
              role="button"
              label={value.name}
              aria-label={t('options.editValue', {value: value.name})}
              onPress={() => setEditing(value.key)}
            />
          ))}
          {hidden > 0 && (
            <Chip
              label={t('andMore', {count: hidden})}
              onPress={() => setShowsAll(true)}
            />
          )}
          <TextInput
            aria-label={label}
            autoFocus={autoFocus}
            autoComplete="off"
            autoCorrect={false}
            blurOnSubmit={false}
            placeholder={t(
              chips.length > 0
                ? 'options.anotherValue'
                : 'options.valuesPlaceholder',
            )}
            placeholderTextColor={palette.muted}
            value={typed}
            style={[input.input, styles.input]}
            onChangeText={text => {
              store.typeValues(option.key, text.trimStart());
              if (ENDS_A_VALUE.test(text)) take();
            }}
            onSubmitEditing={take}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              take();
            }}
          />
        </View>
      </FieldFrame>
      {option.isNew && offered.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.offers}
        >
          {offered.map(name => (
            <Chip
              key={name}
              icon="plus"
              label={name}
              aria-label={t('options.addValue', {value: name})}
              onPress={() =>
                store.rearrange(draft =>
                  addUsualValue(draft, option.key, name, usual),
                )
              }
            />
          ))}
        </ScrollView>
      )}
      {editing && (
        <ValueSheet
          option={option}
          valueKey={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {flexWrap: 'wrap', columnGap: 6, paddingHorizontal: 6},
  input: {flexBasis: 96, minWidth: 96, paddingHorizontal: space.xs},
  offers: {gap: 6},
});
