import {convertSchema} from '@sodaru/yup-to-json-schema';
import {omit} from 'es-toolkit';
import {answerSchemaOf, namedSchemas, refusalSchema} from './answer-schemas';
import {namesWorkspace, takesQuery, type Route} from './route';

type Json = Record<string, unknown>;

const json = (schema: unknown): Json => ({'application/json': {schema}});

function header(name: string, required: boolean, description: string): Json {
  return {name, in: 'header', required, description, schema: {type: 'string'}};
}

function headersOf(route: Route): Json[] {
  const headers: Json[] = [];
  if (route.access === 'member' && !namesWorkspace(route)) {
    headers.push(header('X-Workspace-Id', true, "The workspace's id"));
  }
  if (route.access !== 'public' && route.method !== 'GET') {
    headers.push(
      header(
        'Idempotency-Key',
        false,
        'The same key again gets the first answer and changes nothing',
      ),
    );
  }
  if (route.access === 'member' && route.method !== 'GET') {
    headers.push(
      header(
        'X-Sync-Cursor',
        false,
        'Your latest cursor. One from before a restore gets 409',
      ),
    );
  }
  return headers;
}

function operationOf(route: Route): Json {
  const input = route.schema ? convertSchema(route.schema) : {};
  const inPath = route.path.match(/(?<=:)\w+/g) ?? ([] as string[]);
  const properties = omit(input.properties ?? {}, inPath);
  const required = (input.required ?? []).filter(name => name in properties);
  const inQuery = takesQuery(route) ? Object.entries(properties) : [];
  const content = route.uploadLimit
    ? {'application/octet-stream': {}}
    : !takesQuery(route) && json({type: 'object', properties, required});
  return {
    tags: [route.path.split('/')[1]],
    summary: route.summary,
    security: route.access === 'public' ? [] : [{bearer: []}],
    parameters: [
      ...inPath.map(name => ({
        name,
        in: 'path',
        required: true,
        schema: {type: 'string', format: 'uuid'},
      })),
      ...inQuery.map(([name, schema]) => ({
        name,
        in: 'query',
        required: required.includes(name),
        schema,
      })),
      ...headersOf(route),
    ],
    ...(content && {requestBody: {required: required.length > 0, content}}),
    responses: {
      [route.status ?? 200]: {
        description: 'Success',
        content: route.produces
          ? {[route.produces]: {}}
          : json(answerSchemaOf(route)),
      },
      default: {
        description: 'A refusal',
        content: json(refusalSchema),
      },
    },
  };
}

/** The API's reference, made from the same schemas that check its input. */
export function openApiDocument(routes: Route[]): Json {
  const paths: Record<string, Json> = {};
  for (const route of routes) {
    const item = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    item[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Erp Order Management',
      version: process.env.npm_package_version ?? 'source',
    },
    servers: [{url: '/api'}],
    paths,
    components: {
      securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
      schemas: namedSchemas,
    },
  };
}
