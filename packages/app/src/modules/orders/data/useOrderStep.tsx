import {isFailure, itemsById, overtakenHolds} from '@erp/client';
import {
  accepting,
  acceptingCredit,
  itemName,
  type CreditOverride,
  type Cut,
  type Override,
  type Quantities,
  type Shortage,
} from '@erp/domain';
import {hideToast, showToast} from '@erp/ui';
import {useRef, useState, type ReactElement} from 'react';
import {useStore} from '../../../data';
import {describeFailure, useFormat, useT} from '../../../shared';
import {CreditSheet} from '../../prices';
import {EarlierOrdersSheet} from '../components/EarlierOrdersSheet';
import {ShortageSheet, type ShortStep} from '../components/ShortageSheet';
import {useShortList} from './useShortList';

export interface CutOutcome {
  cuts: Cut[];
  undo: () => unknown;
}

type Work = (override?: Override & CreditOverride) => unknown;

interface StockStep {
  step: ShortStep;
  orderId: string;
  /** What is about to be shipped. */
  going?: Quantities;
  /** Cuts the lines to what is available. */
  cut?: (shortages: Shortage[]) => CutOutcome | Promise<CutOutcome>;
}

interface OrderStep {
  /**
   * Runs one step at a time and shows its failure. A shortage or a credit limit opens
   * a sheet, from which `work` may run again with the override of just what it showed.
   */
  attempt(work: Work, stock?: StockStep): Promise<void>;
  /** Render it anywhere in the screen. */
  sheet: ReactElement | null;
}

export function useOrderStep(): OrderStep {
  const t = useT('orders');
  const {quantity} = useFormat();
  const store = useStore();
  const shortList = useShortList();
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const busy = useRef(false);
  const close = (): void => setSheet(null);

  async function showCut({cuts, undo}: CutOutcome): Promise<void> {
    const items = await store.read(
      itemsById,
      cuts.map(cut => cut.variantId),
    );
    const changes = cuts.map(({variantId, from, to}) => {
      const item = items[variantId];
      return t(to === '0' ? 'shortage.cutAway' : 'shortage.cutTo', {
        name: item ? itemName(item) : '',
        from: quantity(from),
        to: quantity(to),
      });
    });
    showToast({
      tone: 'caution',
      message: shortList(changes),
      action: {label: t('common:undo'), onPress: () => attempt(undo)},
    });
  }

  /** Takes the step, or gives the sheet that must be answered first. */
  async function questionBefore(
    work: Work,
    {going, ...stock}: StockStep,
  ): Promise<ReactElement | null> {
    const {step, orderId, cut} = stock;
    const holds = going
      ? await store.read(overtakenHolds, {orderId, lines: going})
      : [];
    if (holds.length > 0) {
      const ship = (): Promise<void> => attempt(work, stock);
      return <EarlierOrdersSheet holds={holds} onShip={ship} onClose={close} />;
    }
    try {
      await work();
      return null;
    } catch (error) {
      const overriding = (agreed: Override & CreditOverride): Promise<void> =>
        attempt(later => work({...agreed, ...later}), stock);
      const credit = isFailure(error) && error.body.credit;
      if (credit) {
        const label = t(`shortage.${step}`);
        const onPress = (): Promise<void> =>
          overriding(acceptingCredit(credit));
        return (
          <CreditSheet
            credit={credit}
            override={error.canOverride ? {label, onPress} : undefined}
            onClose={close}
          />
        );
      }
      if (!isFailure(error, 'INSUFFICIENT_STOCK')) throw error;
      const {shortages = [], canOverride = false} = error;
      return (
        <ShortageSheet
          {...{step, orderId, shortages, canOverride}}
          onOverride={() => overriding(accepting(shortages))}
          onCut={
            cut && (() => attempt(async () => showCut(await cut(shortages))))
          }
          onClose={close}
        />
      );
    }
  }

  const attempt: OrderStep['attempt'] = async (work, stock) => {
    if (busy.current) return;
    busy.current = true;
    // An Undo that is still on offer would come too late.
    hideToast();
    try {
      if (stock) return setSheet(await questionBefore(work, stock));
      await work();
      close();
    } catch (error) {
      close();
      const {message, fields = {}} = describeFailure(error);
      showToast({tone: 'error', message: fields.lines ?? message});
    } finally {
      busy.current = false;
    }
  };

  return {attempt, sheet};
}
