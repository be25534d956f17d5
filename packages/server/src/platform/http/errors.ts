import {
  ALL_LANGUAGES_HEADER,
  MEGABYTE,
  Refusal,
  REFUSAL_STATUS,
} from '@erp/domain';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {outageOf} from '../database/unavailable';
import {RateLimited} from '../rate-limits';
import {languageOf} from './language';

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit / MEGABYTE;
    return new Refusal('TOO_LARGE', {
      en: `The request is larger than ${limit} MB`,
      tr: `İstek ${limit} MB sınırından büyük`,
    });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('UNREADABLE', {
      en: `The request could not be read: ${error.message}`,
      tr: `İstek okunamadı: ${error.message}`,
    });
  }
  request.log.error({err: error}, 'A request failed');
  const outage = outageOf(error);
  if (outage) {
    return new Refusal('UNAVAILABLE', outage.wording);
  }
  return new Refusal('SERVER_ERROR', {
    en: 'Something went wrong on the server. Try again',
    tr: 'Sunucuda bir sorun oluştu. Yeniden deneyin',
  });
}

/** Every failure leaves as `{code, message}` in the caller's language. */
export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = error instanceof Refusal ? error : toRefusal(error, request);
  if (refusal instanceof RateLimited) {
    reply.header('retry-after', refusal.retryAfterSeconds);
  }
  reply
    .code(REFUSAL_STATUS[refusal.code])
    .type('application/json')
    .send(
      refusal.toBody(
        languageOf(request),
        ALL_LANGUAGES_HEADER in request.headers,
      ),
    );
}
