// Finds a route's answer among the generated schemas.
import {COLLECTIONS, COMMANDS, KINDS, type FieldTree} from '@erp/domain';
import {compact, findKey, memoize} from 'es-toolkit';
import generated from './answers.schema.json';
import {isSameRoute, takesQuery, type Route, type RouteAddress} from './route';

interface JsonSchema {
  type?: unknown;
  $ref?: string;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}
type Schemas = Record<string, JsonSchema | undefined>;

const ofRoutes = generated.routes as Schemas;
const ofCommands = generated.commands as Schemas;
const ofRecords = generated.records as Schemas;
export const namedSchemas = generated.schemas as Schemas;
export const refusalSchema = ofRoutes.refusal;

function resolved(schema: JsonSchema = {}): JsonSchema {
  const name = schema.$ref?.split('/').at(-1);
  return name ? resolved(namedSchemas[name]) : schema;
}

function pageOf(item: JsonSchema | undefined): JsonSchema {
  const page = resolved(ofRoutes.page);
  const items = {type: 'array', items: item};
  return {...page, properties: {...page.properties, items}};
}

export function answerSchemaOf(route: RouteAddress): JsonSchema | undefined {
  const {method, path} = route;
  const resource = `/${path.split('/')[1]}`;
  const command = findKey(COMMANDS, each => isSameRoute(each, route));
  const collection = COLLECTIONS.find(name => KINDS[name].route === resource);
  const record = ofRoutes[resource] ?? ofRecords[collection ?? ''];
  const isList = collection && method === 'GET' && path === resource;
  return (
    ofRoutes[`${method} ${path}`] ??
    ofCommands[command ?? ''] ??
    (isList ? pageOf(record) : record)
  );
}

function fieldsOf(schema: JsonSchema | undefined): FieldTree {
  const {anyOf = [], items, properties = {}} = resolved(schema);
  return new Map([
    ...[...anyOf, ...(items ? [items] : [])].flatMap(each => [
      ...fieldsOf(each),
    ]),
    ...Object.entries(properties).map(
      ([name, inner]) => [name, fieldsOf(inner)] as const,
    ),
  ]);
}

/**
 * The fields of the record that a route creates or edits, so that one that was read can be
 * sent back. An action has none: `lines` sent to it would not mean the record's own.
 */
export const recordFieldsOf = memoize((route: Route): FieldTree | undefined => {
  const [, resource, ...below] = route.path.replace('/:id', '').split('/');
  if (route.method === 'PUT' && below[0]) {
    const listed = fieldsOf(ofRoutes[`GET ${route.path}`]).get('items');
    return listed
      ? new Map([[below[0], listed]])
      : fieldsOf(answerSchemaOf(route));
  }
  if (takesQuery(route) || (below.length > 0 && !route.newIdField)) {
    return undefined;
  }
  const read = answerSchemaOf({method: 'GET', path: `/${resource}/:id`});
  const fields = fieldsOf({anyOf: compact([read, answerSchemaOf(route)])});
  return below[0] ? fields.get(below[0]) : fields;
});
