import type {Session, WorkspaceStore} from '@erp/client';
import {QueryClientProvider} from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AppState} from 'react-native';
import {showFailure} from './failures';
import {followChanges} from './following';
import {queryClient} from './queryClient';
import {createSession, SessionContext, useSession} from './session';
import {AccessContext, StoreContext, useAccessTo} from './workspace';

function StoreProvider({children}: PropsWithChildren): ReactElement {
  const session = useSession();
  const store = session.store ?? session.held;
  // Screens of a workspace that is closing may draw once more on their way out.
  const [latest, setLatest] = useState<WorkspaceStore | null>(store);
  if (store && store !== latest) setLatest(store);

  useEffect(() => {
    if (!store) return;
    const stopFollowing = followChanges(store);
    const waking = AppState.addEventListener('change', state => {
      if (state === 'active') store.wake();
    });
    return () => {
      stopFollowing();
      waking?.remove();
    };
  }, [store]);

  const shown = store ?? latest;
  return (
    <StoreContext value={shown}>
      <AccessContext value={useAccessTo(shown)}>{children}</AccessContext>
    </StoreContext>
  );
}

/** Draws its children once the remembered session is open, which takes no network. */
export function DataProvider({
  session: given,
  children,
}: PropsWithChildren<{session?: Session}>): ReactElement | null {
  const [session] = useState(() => given ?? createSession());
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void session
      .start()
      .catch((error: unknown) => setTimeout(() => showFailure(error)))
      .then(() => setReady(true));
    return () => void session.stop();
  }, [session]);

  return isReady ? (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <StoreProvider>{children}</StoreProvider>
      </QueryClientProvider>
    </SessionContext>
  ) : null;
}
