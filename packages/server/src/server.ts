import type {AddressInfo} from 'node:net';
import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import fastify, {LogController, type FastifyInstance} from 'fastify';
import {MODULES} from './modules';
import {dailyBackup} from './operations/automatic-backups';
import {beforeMigration, demandDatabaseFile} from './operations/before-start';
import type {Platform, Route, Settings} from './platform';
import {housekeeping} from './platform/housekeeping';
import {serveApi} from './platform/http/api';
import {sendError} from './platform/http/errors';
import {gracefulClose} from './platform/http/graceful-close';
import {allRoutes} from './platform/http/record-routes';
import {setSecurityHeaders} from './platform/http/security-headers';
import {serveWeb} from './platform/http/web';
import {openPlatform} from './platform/platform';
import {heldDuringReview} from './platform/review-hold';

export interface RunningServer {
  /** Without /api. */
  url: string;
  platform: Platform;
  routes: Route[];
  /** Finishes the requests in flight, then closes the database. */
  close(): Promise<void>;
}

const BODY_LIMIT = 4 * 1024 * 1024;

async function addPlugins(app: FastifyInstance): Promise<void> {
  app.addHook('onRequest', setSecurityHeaders);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 8192,
    globalDecompression: false,
  });
  await app.register(websocket, {options: {maxPayload: 1024}});
}

export async function startServer(
  given: Settings,
  clock = (): Date => new Date(),
): Promise<RunningServer> {
  const settings = {...given};
  demandDatabaseFile(settings);
  const app = fastify({
    logger: {level: settings.logLevel, stream: process.stdout},
    logController: new LogController({disableRequestLogging: true}),
    // Requests are not logged, so none needs a logger of its own.
    childLoggerFactory: logger => logger,
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 300_000,
    return503OnClosing: false,
    // Closing may wait on the database, which has limits of its own.
    pluginTimeout: 0,
    frameworkErrors: sendError,
  });
  const platform = await openPlatform(
    settings,
    app.log,
    clock,
    beforeMigration,
  );
  app.addHook('onClose', () => platform.close());
  try {
    const modules = [...MODULES, housekeeping, dailyBackup].map(make =>
      make(platform),
    );
    platform.writer.hooks.push(...modules.flatMap(m => m.beforeCommit ?? []));
    app.setErrorHandler(sendError);
    await addPlugins(app);
    const routes = allRoutes(
      platform,
      modules.flatMap(module => module.routes),
    );
    await app.register(serveApi, {prefix: '/api', platform, modules, routes});
    await serveWeb(app, settings.webDir);
    for (const module of modules) {
      await module.beforeServing?.();
    }
    await app.listen({host: settings.host, port: settings.port});
    settings.port = (app.server.address() as AddressInfo).port;
    await platform.jobs.start(
      heldDuringReview(
        platform.database.reader,
        Object.assign({}, ...modules.map(m => m.jobs)),
      ),
      modules.flatMap(module => module.startJobs ?? []),
    );
    return {
      url: app.listeningOrigin,
      platform,
      routes,
      close: gracefulClose(app),
    };
  } catch (error) {
    await app.close();
    throw error;
  }
}
