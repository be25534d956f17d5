import {isLive, itemName, type Item} from '@erp/domain';
import {ConfirmSheet, Text} from '@erp/ui';
import {compact, uniq} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useT} from '../../../shared';

interface ArchivedQuestion {
  /** Confirms at once, unless some of the lines' items are archived. */
  confirm(
    items: Array<Item | undefined>,
    step: () => Promise<void>,
  ): Promise<void> | void;
  /** Render it anywhere in the screen. */
  sheet: ReactElement | undefined;
}

export function useArchivedQuestion(): ArchivedQuestion {
  const t = useT('orders');
  const [asked, setAsked] = useState<{
    names: string[];
    step: () => Promise<void>;
  }>();
  return {
    confirm(items, step) {
      const names = uniq(
        compact(items)
          .filter(item => !isLive(item))
          .map(itemName),
      );
      return names.length > 0 ? setAsked({names, step}) : step();
    },
    sheet: asked && (
      <ConfirmSheet
        title={t('archived.title')}
        message={t('archived.message')}
        confirmLabel={t('archived.confirm')}
        onClose={() => setAsked(undefined)}
        onConfirm={() => {
          setAsked(undefined);
          return asked.step();
        }}
      >
        {asked.names.map(name => (
          <Text key={name} variant="strong">
            {name}
          </Text>
        ))}
      </ConfirmSheet>
    ),
  };
}
