import path from 'node:path';
import {notFound} from '@erp/domain';
import staticFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Serves the built web app, and its page for every screen's URL. */
export async function serveWeb(
  app: FastifyInstance,
  webDir: string | undefined,
): Promise<void> {
  if (webDir) {
    const hashedFiles = path.join(webDir, 'assets');
    await app.register(staticFiles, {
      root: webDir,
      cacheControl: false,
      preCompressed: true,
      setHeaders: (reply, file) =>
        reply.header(
          'cache-control',
          file.startsWith(hashedFiles)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    const isScreen =
      request.method === 'GET' && !/^\/(api|assets)(\/|$)/.test(request.url);
    if (!webDir || !isScreen) {
      throw notFound();
    }
    return reply.sendFile('index.html');
  });
}
