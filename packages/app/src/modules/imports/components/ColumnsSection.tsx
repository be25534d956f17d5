import type {ColumnMatch, ColumnVocabulary, SheetColumn} from '@erp/domain';
import {Button, ChoiceField, Column, Section, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLanguage, useT} from '../../../shared';

const SKIP = 'skip';
/** A shop's export has dozens of columns that mean nothing here. */
const MOST_SHOWN_AT_FIRST = 12;

export function ColumnsSection({
  vocabulary,
  columns,
  onChange,
}: {
  vocabulary: ColumnVocabulary;
  columns: SheetColumn[];
  onChange: (match: ColumnMatch) => void;
}): ReactElement {
  const t = useT('imports');
  const language = useLanguage();
  const [showsAll, setShowsAll] = useState(
    columns.length <= MOST_SHOWN_AT_FIRST,
  );
  const options = [
    {value: SKIP, label: t('skipColumn')},
    ...vocabulary.fields.map(value => ({
      value,
      label: vocabulary.nameOf(value)[language],
    })),
  ];

  function assign(place: number, choice: string): void {
    const chosen = choice === SKIP ? null : choice;
    const leavesOthers = chosen && !vocabulary.isRepeatable(chosen);
    onChange(
      columns.map(({field}, at) => {
        if (at === place) return chosen;
        return leavesOthers && field === chosen ? null : field;
      }),
    );
  }

  const matched = columns.filter(column => column.field).length;
  return (
    <Section title={t('columns')} icon="table-column">
      <Column>
        <Text tone="muted">
          {t('columnsMatched', {matched, all: columns.length})}
        </Text>
        {columns.map(
          ({header, field, example}, at) =>
            (showsAll || field) && (
              <ChoiceField
                key={at}
                variant="sheet"
                label={header || t('unnamedColumn', {place: at + 1})}
                hint={example ? t('example', {example}) : undefined}
                options={options}
                value={field ?? SKIP}
                onChange={choice => assign(at, choice)}
              />
            ),
        )}
        {!showsAll && (
          <Button
            variant="text"
            label={t('allColumns')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Column>
    </Section>
  );
}
