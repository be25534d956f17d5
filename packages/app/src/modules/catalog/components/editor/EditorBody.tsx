import {labeller, rowHasValue, rowKey} from '@erp/domain';
import {Column, FieldScrollView, Section, size, space} from '@erp/ui';
import {memo, useMemo, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useT} from '../../../../shared';
import {OptionsSection} from './OptionsSection';
import {ProductFields} from './ProductFields';
import {isPlain, useEditor, useEditorStore} from './store';
import {useRowHeight, useTableStyles} from './table';
import {TableHead} from './TableHead';
import {VariantFields} from './VariantFields';
import {VariantRow} from './VariantRow';

function PlainVariant(): ReactElement | null {
  const t = useT('catalog');
  const row = useEditor(state => state.draft.rows[0]);
  return row ? (
    <Section title={t('fields.stock')} icon="package-variant-closed">
      <VariantFields plain index={0} row={row} />
    </Section>
  ) : null;
}

/** The whole form as one virtual list: the fields are its header, and only the rows in view exist. */
export const EditorBody = memo((): ReactElement => {
  const table = useTableStyles();
  const rowHeight = useRowHeight();
  const store = useEditorStore();
  const options = useEditor(state => state.draft.options);
  const scope = useEditor(state => state.scope);
  const plain = useEditor(isPlain);
  const headerHeight = useRef(0);

  // Rows move only together with the options, so typing in one leaves this list alone.
  const entries = useMemo(() => {
    const label = labeller(options);
    return store.state.draft.rows.flatMap((row, index) =>
      !plain && rowHasValue(row, scope)
        ? {index, key: rowKey(row.picks), label: label(row.picks) || '–'}
        : [],
    );
  }, [store, options, scope, plain]);

  return (
    <FlatList
      renderScrollComponent={FieldScrollView}
      data={entries}
      renderItem={({item}) => (
        <VariantRow index={item.index} label={item.label} />
      )}
      getItemLayout={(_, index) => {
        const end = space.md + headerHeight.current + (index + 1) * rowHeight;
        // The header counts as part of the first row: a window that ends
        // before every row makes FlatList mount them all.
        const offset = index === 0 ? 0 : end - rowHeight;
        return {index, offset, length: end - offset};
      }}
      ListHeaderComponent={
        <Column
          onLayout={({nativeEvent}) => {
            headerHeight.current = nativeEvent.layout.height;
          }}
        >
          <ProductFields />
          <OptionsSection />
          {plain ? <PlainVariant /> : <TableHead />}
        </Column>
      }
      ListFooterComponent={
        plain ? null : <View style={[table.foot, table.edged]} />
      }
      initialNumToRender={12}
      windowSize={3}
      // On Android, clipping takes the focus from a field that scrolls.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    padding: space.md,
  },
});
