import type {LostNumber} from '@erp/domain';
import {Button, Column, ListRow, Notice, Section, type Tone} from '@erp/ui';
import {compact} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import {useSeries} from '../data/server';

const SHOWN_AT_FIRST = 5;

function Documents({
  fate,
  tone,
  documents,
}: {
  fate: 'lost' | 'givenTwice';
  tone: Tone;
  documents: LostNumber[];
}): ReactElement | null {
  const t = useT('restores');
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? documents : documents.slice(0, SHOWN_AT_FIRST);
  return documents.length === 0 ? null : (
    <Section title={t(`${fate}.title`)} testID={fate}>
      <Notice tone={tone} message={t(`${fate}.hint`)} />
      <Column gap="xs">
        {shown.map(({id, date, party, total}) => (
          <ListRow
            key={id}
            title={id}
            subtitle={compact([date && format.date(date), party]).join(' · ')}
            value={total ? format.money(total) : undefined}
          />
        ))}
      </Column>
      {shown.length < documents.length && (
        <Button
          variant="outlined"
          label={t('showAll', {total: documents.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

/** The documents that devices remember and the server lacks. */
export function LostNumbers(): ReactElement {
  const {data} = useSeries();
  return (
    <>
      <Documents
        fate="givenTwice"
        tone="error"
        documents={data?.givenTwice ?? []}
      />
      <Documents fate="lost" tone="caution" documents={data?.lost ?? []} />
    </>
  );
}
