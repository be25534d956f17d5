import type {ReactElement} from 'react';
import {Column} from '../basics/Stack';
import {markStep} from '../buttons/useDoubleTapGuard';
import {ListRow} from '../cards/ListRow';
import type {Action} from '../feedback/States';
import type {Tone} from '../theme/palette';
import {Sheet, type SheetProps} from './Sheet';

export interface MenuAction extends Action {
  /** What it does, or why it is off. */
  description?: string;
  tone?: Tone;
  disabled?: boolean;
}

interface ActionMenuProps extends Pick<
  SheetProps,
  'visible' | 'title' | 'subtitle' | 'onClose'
> {
  /** Empty entries are skipped, so they can be conditional. */
  actions: readonly (MenuAction | false | null | undefined)[];
}

/** A record's less common actions. It closes itself before it runs one. */
export function ActionMenu({actions, ...sheet}: ActionMenuProps): ReactElement {
  return (
    <Sheet {...sheet} width={420}>
      <Column gap="xs">
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                tone={action.tone}
                disabled={action.disabled}
                trailing={null}
                onPress={() => {
                  markStep();
                  sheet.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </Column>
    </Sheet>
  );
}
