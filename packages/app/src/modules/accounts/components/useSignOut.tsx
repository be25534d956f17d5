import {ConfirmSheet} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useSession, withRetryToast} from '../../../data';
import {useT} from '../../../shared';

/** Signs out at once, or first warns that changes are unsent. Render `sheet` in the screen. */
export function useSignOut(): {
  signOut: () => Promise<void>;
  sheet: ReactElement;
} {
  const t = useT('accounts');
  const {countUnsent, logout} = useSession();
  const [unsent, setUnsent] = useState(0);
  return {
    signOut: () =>
      withRetryToast(async () => {
        const count = await countUnsent();
        if (count > 0) setUnsent(count);
        else await logout();
      }),
    sheet: (
      <ConfirmSheet
        visible={unsent > 0}
        tone="caution"
        title={t('signOut.title')}
        message={t('signOut.unsent', {count: unsent})}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => withRetryToast(logout)}
        onClose={() => setUnsent(0)}
      />
    ),
  };
}
