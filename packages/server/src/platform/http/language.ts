import {LANGUAGES, type Language} from '@erp/domain';
import type {FastifyRequest} from 'fastify';
import Negotiator from 'negotiator';

export function languageOf(request: FastifyRequest): Language {
  const chosen = new Negotiator(request.raw).language([...LANGUAGES]);
  return (chosen as Language | undefined) ?? 'en';
}
