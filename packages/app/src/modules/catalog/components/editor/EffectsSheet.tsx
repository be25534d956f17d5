import type {DraftEffects} from '@erp/domain';
import {ConfirmSheet, Notice, Text, type IconName, type Tone} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';

const MOST_NAMED = 6;

interface EffectsSheetProps {
  effects: DraftEffects;
  onAnswer: (save: boolean) => void;
}

/** Says what saving will do to the stored variants, before it does. */
export function EffectsSheet({
  effects,
  onAnswer,
}: EffectsSheetProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const groups: Array<{
    kind: keyof DraftEffects;
    tone: Tone;
    icon: IconName;
    names: string[];
    hint?: string;
  }> = [
    {
      kind: 'deleted',
      tone: 'error',
      icon: 'trash-can-outline',
      names: effects.deleted,
      hint: t('effects.deletedHint'),
    },
    {
      kind: 'archived',
      tone: 'caution',
      icon: 'archive-outline',
      names: effects.archived.map(({label, variant}) =>
        t('effects.holding', {
          name: label,
          qty: format.quantity(variant.stockQty),
        }),
      ),
      hint: t('effects.archivedHint'),
    },
    {
      kind: 'renamed',
      tone: 'info',
      icon: 'pencil-outline',
      names: effects.renamed.map(({from, to}) => `${from} → ${to}`),
      hint: t('options.existingHint'),
    },
    {
      kind: 'restored',
      tone: 'success',
      icon: 'archive-arrow-up-outline',
      names: effects.restored,
      hint: t('effects.restoredHint'),
    },
    {kind: 'added', tone: 'success', icon: 'plus', names: effects.added},
  ];
  const listed = (names: string[]): string =>
    [
      ...names.slice(0, MOST_NAMED),
      ...(names.length > MOST_NAMED
        ? [t('andMore', {count: names.length - MOST_NAMED})]
        : []),
    ].join('\n');

  return (
    <ConfirmSheet
      title={t('effects.title')}
      confirmLabel={t('common:save')}
      cancelLabel={t('common:unsaved.keep')}
      onClose={() => onAnswer(false)}
      onConfirm={() => onAnswer(true)}
    >
      {groups
        .filter(group => group.names.length > 0)
        .map(({kind, names, hint, ...look}) => (
          <Notice
            key={kind}
            {...look}
            title={t(`effects.${kind}`, {count: names.length})}
            message={listed(names)}
          >
            {hint && <Text variant="caption">{hint}</Text>}
          </Notice>
        ))}
    </ConfirmSheet>
  );
}
