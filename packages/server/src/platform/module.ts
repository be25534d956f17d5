import type {FastifyInstance} from 'fastify';
import type {Route} from './http/route';
import type {JobHandler, JobRequest} from './jobs';
import type {Platform} from './platform';
import type {CommitHook} from './writes/unit';

/** What a business area adds to the server. */
export interface ServerModule {
  name: string;
  routes: Route[];
  /** Handlers by job kind. */
  jobs?: Record<string, JobHandler>;
  /** Jobs asked for at every start; give each a key. */
  startJobs?: JobRequest[];
  /** Runs under the lock on every commit that changes records, so keep it cheap. */
  beforeCommit?: CommitHook;
  /** Runs at every start, before the first request or job. */
  beforeServing?(): Promise<void>;
  /** For what is no ordinary route, such as a WebSocket. */
  attach?(api: FastifyInstance): void;
}

export type ModuleFactory = (platform: Platform) => ServerModule;
