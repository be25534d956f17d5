import {
  keepUnfinished,
  readUnfinished,
  runRepricing,
  type RepricingProgress,
} from '@erp/client';
import {
  reversed,
  type Instant,
  type PriceRule,
  type Repricing,
} from '@erp/domain';
import {showToast} from '@erp/ui';
import {useEffect, useRef, useState} from 'react';
import {showFailure, useStore, useUnfinished} from '../../../data';
import {useT} from '../../../shared';

const NOTE_KEY = 'last-repricing';
const CHANGES_KEY = 'last-repricing-changes';

/** This device's latest repricing. It is kept, so that it can be finished or undone after a restart too. */
export interface LastRepricing {
  at: Instant;
  rule: PriceRule;
  count: number;
  listName?: string;
  isUndo: boolean;
  isFinished: boolean;
}

export interface RepricingRun {
  last: LastRepricing | null | undefined;
  /** Of the run that was made on this screen. */
  progress: RepricingProgress | undefined;
  isRunning: boolean;
  start(
    repricing: Repricing,
    about: Pick<LastRepricing, 'rule' | 'listName'>,
  ): void;
  /** Goes through the latest one again, forwards or back. */
  again(isUndo: boolean): void;
  stop(): void;
}

export function useRepricingRun(): RepricingRun {
  const t = useT('prices');
  const store = useStore();
  const {left, keep} = useUnfinished<LastRepricing>(NOTE_KEY);
  const [last = left, setLast] = useState<LastRepricing>();
  const [progress, setProgress] = useState<RepricingProgress>();
  const [isRunning, setIsRunning] = useState(false);
  const ending = useRef<'stopped' | 'left'>(undefined);
  useEffect(() => () => void (ending.current = 'left'), []);

  async function run(note: LastRepricing, fresh?: Repricing): Promise<void> {
    ending.current = undefined;
    setIsRunning(true);
    setLast(note);
    setProgress({all: note.count, done: 0, left: 0});
    try {
      if (fresh) await keepUnfinished(store.local, CHANGES_KEY, fresh);
      keep(note);
      const repricing =
        fresh ??
        ((await readUnfinished(store.local, CHANGES_KEY)) as Repricing);
      const end = await runRepricing(
        store,
        note.isUndo ? reversed(repricing) : repricing,
        now => {
          setProgress(now);
          return !ending.current;
        },
      );
      const ended = {...note, isFinished: end.done + end.left === end.all};
      keep(ended);
      setLast(ended);
      if (!ended.isFinished && ending.current === 'left')
        showToast({tone: 'caution', message: t('run.leftEarly')});
    } catch (error) {
      showFailure(error);
    }
    setIsRunning(false);
  }

  return {
    last,
    progress,
    isRunning,
    start(repricing, about) {
      const note = {
        ...about,
        at: new Date().toISOString(),
        count: repricing.changes.length,
      };
      void run({...note, isUndo: false, isFinished: false}, repricing);
    },
    again: isUndo => void (last && run({...last, isUndo, isFinished: false})),
    stop: () => void (ending.current = 'stopped'),
  };
}
