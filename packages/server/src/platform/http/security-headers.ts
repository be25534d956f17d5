import type {onRequestHookHandler} from 'fastify';
import helmet from 'helmet';

const HTTPS_ONLY_SECONDS = 365 * 24 * 3600;

const setPageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The device database and the barcode reader are WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      workerSrc: ["'self'", 'blob:'],
      // A shop's own network is often plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: {
    maxAge: HTTPS_ONLY_SECONDS,
    includeSubDomains: false,
  },
});

/** Data is never a page, so it may do nothing that a page can, which takes fewer words. */
const DATA_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': `max-age=${HTTPS_ONLY_SECONDS}`,
  'x-content-type-options': 'nosniff',
};

const DATA_ROUTE = /^\/api\/(?!docs)/;

export const setSecurityHeaders: onRequestHookHandler = (
  request,
  reply,
  done,
) => {
  if (DATA_ROUTE.test(request.url)) {
    reply.headers(DATA_HEADERS);
    done();
  } else {
    setPageHeaders(request.raw, reply.raw, () => done());
  }
};
