import {
  FIELDS,
  type Collection,
  type Content,
  type Difference,
} from '@erp/domain';
import {Column, makeStyles, radius, Row, space, Text} from '@erp/ui';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useT} from '../../../shared';
import {usePartName, useRecordName} from '../data/records';
import {useSyncWords} from '../data/wording';

/** One of the two columns. A marked one is what keeping mine would give. */
export function Side({
  children,
  heading = false,
  marked = false,
}: {
  children: ReactNode;
  heading?: boolean;
  marked?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.side, !heading && styles.box, marked && styles.marked]}
    >
      <Text bold={heading}>{children}</Text>
    </View>
  );
}

function Value({
  entity,
  difference: {field},
  value,
}: {
  entity: Collection;
  difference: Difference;
  value: unknown;
}): string {
  const t = useT('sync');
  const words = useSyncWords();
  const referred = useRecordName(FIELDS[field ?? '']?.refersTo, value);
  if (field) return referred ?? words.value(entity, field, value);
  if (value === undefined) return t('conflict.absent');
  const part = value as Content;
  return (
    ['qty', 'unitPrice', 'sku']
      .flatMap(name =>
        part[name] ? words.value(entity, name, part[name]) : [],
      )
      .join(' × ') || t('conflict.yes')
  );
}

export function DifferenceRow(props: {
  entity: Collection;
  difference: Difference;
}): ReactElement {
  const t = useT('sync');
  const words = useSyncWords();
  const {field, part, mine, theirs, isMine, isTooLate} = props.difference;
  const names = [usePartName(part?.content), field && words.field(field)];
  const label = names.filter(Boolean).join(' · ');
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Row align="stretch">
        <Side marked={isMine}>
          <Value {...props} value={mine} />
        </Side>
        <Side marked={!isMine}>
          <Value {...props} value={theirs} />
        </Side>
      </Row>
      {!isMine && (
        <Text
          variant="caption"
          align="right"
          tone={isTooLate ? 'error' : undefined}
        >
          {t(isTooLate ? 'conflict.tooLate' : 'conflict.staysEitherWay')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(palette => ({
  side: {flex: 1, paddingHorizontal: space.sm},
  box: {
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.screen,
  },
  marked: {backgroundColor: palette.tones.primary.tint},
}));
