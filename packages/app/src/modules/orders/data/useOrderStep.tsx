import {isFailure} from '@erp/client';
import type {Shortage} from '@erp/domain';
import {showToast} from '@erp/ui';
import {useRef, useState, type ReactElement} from 'react';
import {describeFailure, useT} from '../../../shared';
import {
  ShortageSheet,
  type ShortageSheetProps,
  type ShortStep,
} from '../components/ShortageSheet';

interface StockStep {
  step: ShortStep;
  orderId: string;
  /** Cuts the lines to what is available. */
  cut?: (shortages: Shortage[]) => unknown;
}

interface OrderStep {
  /** Runs one step at a time and shows its failure. A shortage opens the sheet, from which `work` may run again. */
  attempt(
    work: (override?: true) => Promise<unknown>,
    stock?: StockStep,
  ): Promise<void>;
  /** Render it anywhere in the screen. */
  sheet: ReactElement | null;
}

export function useOrderStep(): OrderStep {
  const t = useT('orders');
  const [short, setShort] = useState<Omit<ShortageSheetProps, 'onClose'>>();
  const busy = useRef(false);

  const attempt: OrderStep['attempt'] = async (work, stock) => {
    if (busy.current) return;
    busy.current = true;
    try {
      await work();
      setShort(undefined);
    } catch (error) {
      if (!stock || !isFailure(error, 'INSUFFICIENT_STOCK')) {
        setShort(undefined);
        const {message, fields = {}} = describeFailure(error);
        showToast({tone: 'error', message: fields.lines ?? message});
        return;
      }
      const {shortages = [], canOverride = false} = error;
      const {cut, ...target} = stock;
      setShort({
        ...target,
        shortages,
        canOverride,
        onOverride: () => attempt(() => work(true)),
        onCut:
          cut &&
          (() =>
            attempt(async () => {
              await cut(shortages);
              showToast({message: t('shortage.wasCut')});
            })),
      });
    } finally {
      busy.current = false;
    }
  };

  return {
    attempt,
    sheet: short ? (
      <ShortageSheet {...short} onClose={() => setShort(undefined)} />
    ) : null,
  };
}
