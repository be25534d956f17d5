import {exact, type Decimal} from '@erp/domain';
import {Column, KeyValue, ProgressBar, Text, type Tone} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat} from '../../../shared';

interface ShareRowProps {
  label: string;
  amount: Decimal;
  whole: Decimal;
  tone: Tone;
  note?: string | false;
  testID: string;
}

/** An amount, over a bar that shows its share of the whole. */
export function ShareRow({
  label,
  amount,
  whole,
  tone,
  note,
  testID,
}: ShareRowProps): ReactElement {
  const share = exact(whole).gt(0) ? exact(amount).div(whole).toNumber() : 0;
  return (
    <Column gap="xs" testID={testID}>
      <KeyValue label={label} value={useFormat().money(amount)} />
      <ProgressBar label={label} value={share} tone={tone} />
      {note ? (
        <Text variant="caption" align="right">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
