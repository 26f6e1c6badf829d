import type { ServerOptions } from 'node:https';
import swagger from '@fastify/swagger';
import { SERVICE_NAME } from '@workforce/core/api';
import { LIMITS } from '@workforce/core/limits';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { version } from '../../package.json';
import { requireSignIn } from './auth/require-sign-in';
import type { Database } from './database/database';
import { features } from './features';
import { Api } from './http/api';
import { answerError } from './http/errors';
import { parseOrRefuse } from './http/fields';
import { EVERY_REPLY } from './http/headers';
import { notFound } from './http/refusal';
import { pulseRoute } from './pulse/routes';

export interface AppOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  database: Database;
  https?: ServerOptions;
  clock?: () => number;
}

const REQUEST_TIMEOUT_MS = 180_000;

export async function buildApp({
  database,
  https,
  clock = Date.now,
  ...options
}: AppOptions): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    ...options,
    https: https ?? null,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
  });

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseOrRefuse(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('address')));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(EVERY_REPLY);
    done();
  });

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Workforce Attendance', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
  });
  app.get('/health', { schema: { summary: 'Check that the server is up', security: [] } }, async () => ({
    status: 'ok',
    service: SERVICE_NAME,
  }));
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());

  await app.register(async (scope) => {
    const api = new Api(scope, database, clock);
    requireSignIn(api);
    pulseRoute(api, features);
    for (const feature of features) feature.routes?.(api);
  });
  return app;
}
