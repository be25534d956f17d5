import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type {FastifyInstance} from 'fastify';
import type {ServerModule} from '../module';
import type {Platform} from '../platform';
import {
  makeHeavyRequestsTakeTurns,
  readJsonOnly,
  serialise,
} from './heavy-requests';
import {mountRoute} from './mount';
import {openApiDocument} from './openapi';
import type {Route} from './route';

function readFilesOnly(api: FastifyInstance): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, body, done) =>
    done(null, body),
  );
}

/** Everything below /api. */
export async function serveApi(
  api: FastifyInstance,
  {
    platform,
    modules,
    routes,
  }: {platform: Platform; modules: ServerModule[]; routes: Route[]},
): Promise<void> {
  api.decorateRequest('caller', null);
  api.setReplySerializer(serialise);
  makeHeavyRequestsTakeTurns(api, platform.heavy, routes);
  readJsonOnly(api);
  routes
    .filter(route => !route.uploadLimit)
    .forEach(route => mountRoute(api, platform, route));
  await api.register(async uploads => {
    readFilesOnly(uploads);
    routes
      .filter(route => route.uploadLimit)
      .forEach(route => mountRoute(uploads, platform, route));
  });
  modules.forEach(module => module.attach?.(api));

  const document = openApiDocument(routes);
  api.get('/openapi.json', async () => document);
  await api.register(swagger, {
    mode: 'static',
    specification: {document: document as never},
  });
  await api.register(swaggerUi, {routePrefix: '/docs'});
}
