import {once} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';

const SWEEP_MS = 50;
const LONGEST_WAIT_MS = 25_000;

/** Returns the function that finishes the requests in flight and then closes the app. */
export function gracefulClose(app: FastifyInstance): () => Promise<void> {
  return once(async () => {
    // A kept-alive connection would otherwise stay open for a minute after its last answer.
    const sweep = setInterval(
      () => app.server.closeIdleConnections(),
      SWEEP_MS,
    );
    const limit = setTimeout(
      () => app.server.closeAllConnections(),
      LONGEST_WAIT_MS,
    );
    try {
      await app.close();
    } finally {
      clearInterval(sweep);
      clearTimeout(limit);
    }
  });
}
