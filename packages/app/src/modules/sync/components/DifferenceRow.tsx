import type {Collection, Content, Difference} from '@erp/domain';
import {Column, makeStyles, radius, Row, space, Text} from '@erp/ui';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useRecord} from '../../../data';
import {useT} from '../../../shared';
import {usePartName, useSyncWords} from '../data/wording';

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
  difference: {field, part},
  value,
}: {
  entity: Collection;
  difference: Difference;
  value: unknown;
}): string {
  const t = useT('sync');
  const words = useSyncWords();
  const contactId = field === 'contactId' ? String(value) : null;
  const contact = useRecord('contacts', contactId).data;
  const item = usePartName(
    field === 'variantId' ? {list: 'lines', content: {variantId: value}} : null,
  );
  if (contactId)
    return contact === null ? t('conflict.unknown') : (contact?.name ?? '');
  if (field) return item ?? words.value(entity, field, value);
  if (value === undefined) return t('conflict.absent');
  const whole = value as Content;
  return part?.list === 'lines'
    ? ['qty', 'unitPrice']
        .flatMap(name =>
          whole[name] ? words.value(entity, name, whole[name]) : [],
        )
        .join(' × ')
    : String(whole.sku);
}

export function DifferenceRow(props: {
  entity: Collection;
  difference: Difference;
}): ReactElement {
  const t = useT('sync');
  const words = useSyncWords();
  const {field, part, mine, theirs, isMine} = props.difference;
  const names = [usePartName(part), field && words.field(field)];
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
        <Text variant="caption" align="right">
          {t('conflict.staysEitherWay')}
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
