import {
  field,
  fieldErrorsOf,
  fieldMessages,
  invalid,
  notFound,
  unknownFields,
  validate,
} from '@erp/domain';
import {isPlainObject, pickBy} from 'es-toolkit';
import type {FastifyRequest} from 'fastify';
import {recordFieldsOf} from './answer-schemas';
import {takesQuery, type Route} from './route';

export type Params = Record<string, string>;

/** The path's fields with the query or the JSON body, cleaned by the route's schema. */
export function inputOf(route: Route, request: FastifyRequest): unknown {
  const {schema, newIdField} = route;
  const params = request.params as Params;
  if (!Object.values(params).every(id => field.isId(id.toLowerCase()))) {
    throw notFound();
  }
  // `?limit=` gives no limit.
  const query = pickBy({...(request.query as Params)}, value => value !== '');
  const given = takesQuery(route) ? query : (request.body ?? {});
  if (!isPlainObject(given)) {
    throw invalid({body: fieldMessages.wrongType});
  }
  const newId = newIdField &&
    given.id !== params.id && {[newIdField]: given.id};
  const input = {...newId, ...given, ...params};
  const unknown = [
    ...unknownFields(schema, given, recordFieldsOf(route)),
    ...(given === query ? [] : Object.keys(query)),
  ];
  if (unknown.length > 0) {
    throw invalid({
      ...(schema && fieldErrorsOf(schema, input)),
      ...Object.fromEntries(unknown.map(path => [path, fieldMessages.unknown])),
    });
  }
  return schema && validate(schema, input);
}
