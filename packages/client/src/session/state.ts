import type {JoinedWorkspace, User} from '@erp/domain';
import type {WorkspaceStore} from '../workspace-store';
import type {LeftBehind} from './left-behind';

export interface SessionState {
  /** Signed out, signed in, or inside a workspace. */
  stage: 'guest' | 'user' | 'member';
  /** Empty on a phone that has not been given one. */
  server: string;
  user: User | null;
  /** The user's workspaces, as last heard. */
  workspaces: JoinedWorkspace[];
  /** The open workspace. */
  store: WorkspaceStore | null;
  /** Whose sign-in has expired; their unsent changes wait for them. */
  expired: {user: User; workspaceId: string | null} | null;
  /** The workspace that was open when it expired. It stays open, so that its screens keep what was typed. */
  held: WorkspaceStore | null;
  /** The name of the workspace that the user has just been removed from. */
  removedFrom: string | null;
  leftBehind: LeftBehind[];
}

/** What lets the app open without a connection. It holds no secret. */
export type Memory = Pick<
  SessionState,
  'server' | 'user' | 'workspaces' | 'expired'
> & {workspaceId: string | null};

export const SIGNED_OUT = {
  stage: 'guest',
  user: null,
  workspaces: [],
  store: null,
  expired: null,
  held: null,
  removedFrom: null,
  leftBehind: [],
} satisfies Omit<SessionState, 'server'>;
