import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** Unless a route says otherwise, an answer is neither cached nor able to run as a page. */
export const privateHeaders: RequestHandler[] = [
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"], sandbox: [] },
    },
    // The proxy that holds the certificate decides this.
    strictTransportSecurity: false,
  }),
  (_request, response, next) => {
    response.set('Cache-Control', 'private, no-store');
    next();
  },
];
