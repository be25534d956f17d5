import type {SyncState, WorkspaceStore} from '@erp/client';
import {
  localMoment,
  may,
  type CalendarDate,
  type Permission,
  type Role,
  type User,
  type Workspace,
} from '@erp/domain';
import {createContext, use, useMemo, useSyncExternalStore} from 'react';

export const StoreContext = createContext<WorkspaceStore | null>(null);

/** The open workspace's store, for one-off reads and calls on the server. */
export function useStore(): WorkspaceStore {
  const store = use(StoreContext);
  if (!store) throw new Error('This screen needs an open workspace.');
  return store;
}

export interface WorkspaceAccess {
  workspace: Workspace;
  user: User;
  role: Role;
  may(permission: Permission): boolean;
  /** In the workspace's time zone. */
  today(): CalendarDate;
}

const neverChanges = (): (() => void) => () => {};

export const AccessContext = createContext<WorkspaceAccess | null>(null);

/** Null before a workspace has been opened. */
export const useOptionalWorkspace = (): WorkspaceAccess | null =>
  use(AccessContext);

/** Follows the store once, for `AccessContext`. */
export function useAccessTo(
  store: WorkspaceStore | null,
): WorkspaceAccess | null {
  const access = useSyncExternalStore(
    store?.access.subscribe ?? neverChanges,
    () => store?.access.get(),
  );
  return useMemo(
    () =>
      store && access
        ? {
            ...access,
            may: permission => may(access.role, permission),
            today: () =>
              localMoment(new Date(), access.workspace.timeZone).date,
          }
        : null,
    [store, access],
  );
}

export function useWorkspace(): WorkspaceAccess {
  useStore();
  return useOptionalWorkspace() as WorkspaceAccess;
}

export function useSyncState(): SyncState {
  const {state} = useStore().syncer;
  return useSyncExternalStore(state.subscribe, state.get);
}

/** Follows one field, so that a screen does not redraw with every count. */
export function useSyncField<Field extends keyof SyncState>(
  field: Field,
): SyncState[Field] {
  const {state} = useStore().syncer;
  return useSyncExternalStore(state.subscribe, () => state.get()[field]);
}

export function useIsOnline(): boolean {
  return useSyncField('isOnline');
}
