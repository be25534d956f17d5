import type {ImportChange} from '@erp/domain';
import {Column, Divider, Row, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from '../../../shared';

/** The old value beside the new, under the record's name unless the line above has it. */
export function ChangeLine({
  change: {row, subject, field, from, to},
  previous,
}: {
  change: ImportChange;
  previous: ImportChange | undefined;
}): ReactElement {
  const t = useT('imports');
  const isFirst = previous?.row !== row || previous.subject !== subject;
  return (
    <>
      {isFirst && previous && <Divider />}
      {isFirst && (
        <Row>
          <Column grow>
            <Text variant="strong">{subject}</Text>
          </Column>
          <Text variant="caption">{t('row', {row})}</Text>
        </Row>
      )}
      <Text testID="import-change" tone="muted">
        {`${field}: ${from === null ? '' : `${from} → `}`}
        <Text bold>{to ?? '–'}</Text>
      </Text>
    </>
  );
}
