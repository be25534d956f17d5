import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import {jsonOf} from '@erp/store';
import type {FastifyInstance} from 'fastify';
import type {ServerModule} from '../module';
import type {Platform} from '../platform';
import {mountRoute} from './mount';
import {openApiDocument} from './openapi';
import type {Route} from './route';

function readJsonOnly(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'ignore');
  api.removeAllContentTypeParsers();
  // Clients often send the JSON content type with an action's empty body.
  api.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body: string, done) =>
      body === '' ? done(null, {}) : parse(request, body, done),
  );
}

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
  api.setReplySerializer(jsonOf);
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
