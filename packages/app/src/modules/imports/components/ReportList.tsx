import {Button, Column, Section, Text, type IconName} from '@erp/ui';
import {Fragment, useState, type ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';

const SHOWN_AT_FIRST = 20;
const SHOWN_PER_TAP = 200;

/** One of a report's lists, a part at a time. `count` includes what the report leaves off. */
export function ReportList<Entry>({
  title,
  icon,
  entries,
  count,
  renderEntry,
}: {
  title: string;
  icon: IconName;
  entries: Entry[];
  count: number;
  renderEntry: (entry: Entry, previous: Entry | undefined) => ReactElement;
}): ReactElement | null {
  const t = useT('imports');
  const {quantity} = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (count === 0) return null;
  return (
    <Section title={`${title} (${quantity(count)})`} icon={icon}>
      <Column gap="sm">
        {entries.slice(0, shown).map((entry, at) => (
          <Fragment key={at}>{renderEntry(entry, entries[at - 1])}</Fragment>
        ))}
        {shown < entries.length ? (
          <Button
            variant="text"
            label={t('showMore')}
            aria-label={`${t('showMore')}: ${title}`}
            onPress={() => setShown(shown + SHOWN_PER_TAP)}
          />
        ) : (
          count > entries.length && (
            <Text tone="muted">
              {t('unlisted', {more: quantity(count - entries.length)})}
            </Text>
          )
        )}
      </Column>
    </Section>
  );
}
