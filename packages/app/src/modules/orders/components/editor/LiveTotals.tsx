import type {OrderEditing} from '@erp/client';
import {Column, Row, space, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat, useT} from '../../../../shared';
import {Earned} from '../Earned';
import {useEditing} from './useEditing';

interface Props {
  editing: OrderEditing;
}

function Figure({label, value}: {label: string; value: string}): ReactElement {
  return (
    <Text variant="caption" style={styles.figure}>
      {`${label} `}
      <Text variant="label" tone="plain">
        {value}
      </Text>
    </Text>
  );
}

/** Net, VAT by rate and margin, run together to leave room above the keyboard. */
export function LiveBreakdown({editing}: Props): ReactElement {
  const t = useT('orders');
  const {money, percent} = useFormat();
  const totals = useEditing(editing, state => state.totals);
  const margin = useEditing(editing, state => state.margin);
  const belowCost = useEditing(editing, state => state.belowCost);
  return (
    <Row wrap gap="none" testID="live-breakdown" style={styles.breakdown}>
      <Figure label={t('totals.net')} value={money(totals.subtotal)} />
      {totals.vatByRate.map(({rate, vat}) => (
        <Figure
          key={rate}
          label={t('totals.vatAt', {rate: percent(rate)})}
          value={money(vat)}
        />
      ))}
      <Earned earnings={{margin, belowCost}} />
    </Row>
  );
}

export function LiveTotal({
  editing,
  testID = 'live-total',
}: Props & {testID?: string}): ReactElement {
  const t = useT('orders');
  const {money} = useFormat();
  const total = useEditing(editing, state => state.totals.grandTotal);
  const count = useEditing(editing, state => state.lineIds.length);
  return (
    <Column grow gap="none">
      <Text variant="small" tone="muted">
        {`${t('totals.total')} · ${t('lineCount', {count})}`}
      </Text>
      <Text
        testID={testID}
        variant={total.length > 11 ? 'title' : 'display'}
        aria-live="polite"
      >
        {money(total)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  breakdown: {marginVertical: -space.xs},
  figure: {marginRight: space.md},
});
