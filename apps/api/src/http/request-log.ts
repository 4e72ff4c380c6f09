import type { RequestHandler } from 'express';
import type { Log } from '../log';

/** Logs each route's pattern and never its address, which holds ids and file names. */
export const logRequests =
  (log: Log): RequestHandler =>
  (request, response, next) => {
    const start = performance.now();
    response.once('finish', () => {
      const route: unknown = request.route?.path;
      const ms = Math.round(performance.now() - start);
      log.info({ method: request.method, route, status: response.statusCode, ms }, 'Request');
    });
    next();
  };
