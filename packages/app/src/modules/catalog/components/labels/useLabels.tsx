import type {LabelSource} from '@erp/client';
import type {Action, IconName} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useT} from '../../../../shared';
import {LabelsSheet} from './LabelsSheet';

export interface Labels {
  look: {label: string; icon: IconName};
  actionFor(source: LabelSource): Action;
  sheet: ReactElement | undefined;
}

/** What a menu or a list needs to offer labels. */
export function useLabels(): Labels {
  const [open, setOpen] = useState<LabelSource>();
  const look = {
    label: useT('catalog')('labels.title'),
    icon: 'barcode',
  } as const;
  return {
    look,
    actionFor: source => ({...look, onPress: () => setOpen(source)}),
    sheet: open && (
      <LabelsSheet source={open} onClose={() => setOpen(undefined)} />
    ),
  };
}
