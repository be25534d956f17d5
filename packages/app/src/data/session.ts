import {
  createHttpApi,
  Session,
  type Platform,
  type SessionState,
} from '@erp/client';
import {createContext, use, useMemo, useSyncExternalStore} from 'react';
import {databases, files, keystore, network, ownServer, tabs} from '../device';
import {currentLanguage} from '../shared/i18n/language';

/** Tests replace parts of the platform, such as its `api`. */
export function createSession(parts: Partial<Platform> = {}): Session {
  return new Session({
    api: createHttpApi(),
    databases,
    keystore,
    network,
    tabs,
    language: currentLanguage,
    removeCachedFiles: files.removeCached,
    fixedServer: ownServer,
    ...parts,
  });
}

export const SessionContext = createContext<Session | null>(null);

export type SessionHandle = SessionState &
  Pick<
    Session,
    | 'setServer'
    | 'register'
    | 'login'
    | 'requestReset'
    | 'resetPassword'
    | 'editAccount'
    | 'changePassword'
    | 'logout'
    | 'countUnsent'
    | 'discardLeftBehind'
    | 'loadWorkspaces'
    | 'createWorkspace'
    | 'joinWorkspace'
    | 'chooseWorkspace'
  > & {
    /** True on phones, where Sign in asks for the server's address. */
    asksForServer: boolean;
  };

export function useSession(): SessionHandle {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a DataProvider above it.');
  const state = useSyncExternalStore(
    session.state.subscribe,
    session.state.get,
  );
  return useMemo(
    () => ({...session, ...state, asksForServer: ownServer === undefined}),
    [session, state],
  );
}
