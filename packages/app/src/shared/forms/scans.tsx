import {codeOwner} from '@erp/client';
import {ScanWatch, type ScanReading} from '@erp/domain';
import {showToast} from '@erp/ui';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useStore} from '../../data/workspace';
import {useT} from '../i18n/language';

interface ScanReceiver {
  firstKnown(readings: ScanReading[]): Promise<ScanReading | undefined>;
  take(code: string): void;
}

const ReceiverContext = createContext<ScanReceiver | undefined>(undefined);

/** Gets the codes that are scanned into any number field inside it. */
export function ScanTarget({
  onScan,
  children,
}: {
  onScan: (code: string) => unknown;
  children: ReactNode;
}): ReactElement {
  const store = useStore();
  const latest = useRef(onScan);
  useLayoutEffect(() => {
    latest.current = onScan;
  });
  // Stable, or every field would be drawn again with the screen.
  const receiver = useMemo(
    (): ScanReceiver => ({
      async firstKnown(readings) {
        const owners = await Promise.all(
          readings.map(({code}) => store.read(codeOwner, code)),
        );
        return readings.find((_, at) => owners[at]);
      },
      take: code => void latest.current(code),
    }),
    [store],
  );
  return <ReceiverContext value={receiver}>{children}</ReceiverContext>;
}

interface ScanGuard {
  onChangeText(text: string): void;
  /** Takes a scanned code out of the field, or else calls `otherwise`. */
  finish(otherwise?: () => void): void;
}

/** Keeps a scanned code from becoming a number field's figure. */
export function useScanGuard(
  text: string,
  type: (text: string) => void,
): ScanGuard {
  const t = useT();
  const receiver = useContext(ReceiverContext);
  const [watch] = useState(() => new ScanWatch());
  return {
    onChangeText(next) {
      watch.typed(text, next, Date.now());
      type(next);
    },
    finish(otherwise) {
      const {readings, certain} = watch.finish();
      // At once, since the next code may be on its way.
      if (certain) type(certain.kept);
      function settle(scan = certain): void {
        if (!scan) return otherwise?.();
        if (scan.kept !== certain?.kept) type(scan.kept);
        if (receiver) return receiver.take(scan.code);
        showToast({
          tone: 'caution',
          message: t('form.scannedCode', {code: scan.code}),
        });
      }
      if (!receiver || readings.length === 0) return settle();
      receiver.firstKnown(readings).then(settle, () => settle());
    },
  };
}
