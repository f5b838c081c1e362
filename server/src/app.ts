import cors from 'cors';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies';
import { handleError } from './http/errorHandler';
import { NotFoundError } from './http/errors';
import { routes } from './modules';

export interface NetworkOptions {
  corsOrigins: string[];
  trustedProxies: string[];
}

const CORS_MAX_AGE_SECONDS = 600;

// Headers and query strings can carry tokens and users' text, so they are not logged.
const LOG_SERIALIZERS = {
  req: (request: Request) => ({ method: request.method, path: request.url.split('?')[0] }),
  res: (response: Response) => ({ status: response.statusCode }),
};

export function createApp(dependencies: Dependencies, options: NetworkOptions): Express {
  const app = express();
  app.set('trust proxy', options.trustedProxies);
  app.set('etag', false);
  app.use(pinoHttp({ logger: dependencies.logger, serializers: LOG_SERIALIZERS }));
  app.use(helmet());
  app.use(cors({ origin: options.corsOrigins, maxAge: CORS_MAX_AGE_SECONDS }));
  app.use((_request, response, next) => {
    // Phones would otherwise keep responses, pay included, in their HTTP cache.
    response.set('Cache-Control', 'no-store');
    next();
  });

  for (const route of routes) {
    const { method, path } = route.operation;
    app[method](path.replace(/\{(\w+)\}/g, ':$1'), route.createHandlers(dependencies));
  }

  app.use(() => {
    throw new NotFoundError('address');
  });
  app.use(handleError);
  return app;
}
