import {Icon, makeStyles, Row, space, Text} from '@erp/ui';
import type {ReactElement} from 'react';

/** One row of a preview. Without `to`, `note` says why the price stays. */
export function OldAndNew({
  name,
  from,
  to,
  note,
  detail,
}: {
  name: string;
  from: string;
  to?: string;
  note?: string;
  detail?: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap justify="flex-end" style={styles.row} testID="old-and-new">
      <Text style={styles.name}>{name}</Text>
      <Row gap="xs" wrap justify="flex-end" style={styles.figures}>
        <Text tone="muted">{from}</Text>
        {to && <Icon name="arrow-right" size={16} />}
        {to ? (
          <Text bold>{to}</Text>
        ) : (
          <Text variant="caption">{`· ${note}`}</Text>
        )}
      </Row>
      {detail && (
        <Text variant="caption" style={styles.detail}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

const useStyles = makeStyles(palette => ({
  row: {
    rowGap: 0,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  name: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
  detail: {width: '100%'},
  figures: {flexShrink: 1},
}));
