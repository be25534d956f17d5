import {Notice, type Action} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {Platform, Vibration} from 'react-native';

export interface ScanOutcome {
  good: boolean;
  message: string;
  action?: Action | false;
}

/** Eyes are on the goods while scanning, so a wrong item buzzes longer than a right one. */
export function useScanOutcome(): [
  ScanOutcome | undefined,
  (outcome: ScanOutcome | undefined) => void,
] {
  const [outcome, setOutcome] = useState<ScanOutcome>();
  return [
    outcome,
    next => {
      setOutcome(next);
      // An iPhone has only the long buzz.
      if (next && (!next.good || Platform.OS === 'android'))
        Vibration.vibrate(next.good ? 40 : 400);
    },
  ];
}

export function ScanResult({outcome}: {outcome: ScanOutcome}): ReactElement {
  return (
    <Notice
      testID="scan-result"
      tone={outcome.good ? 'success' : 'error'}
      message={outcome.message}
      action={outcome.action}
    />
  );
}
