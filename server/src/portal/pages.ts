import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refused } from '../http/refusal';

/** Stands in the portal's index.html. */
const NONCE_MARK = 'STYLE_NONCE';

/** The nonce admits the style sheets that Mantine writes at run time, and no script. */
const contentPolicy = (nonce: string): string =>
  [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${nonce}'`,
    "img-src 'self' blob: data:",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

/** The files hold no data, so they need no sign-in. Every call that the portal makes does. */
export function servePortal(app: FastifyInstance, folder: string): void {
  const options = { config: { public: true }, schema: { hide: true } };
  const page = join(folder, 'index.html');

  for (const url of ['/portal', '/portal/']) {
    app.get(url, options, async (_request, reply) => {
      if (!existsSync(page))
        throw new Refused(404, 'not_found', 'The portal is not built: run "npm run build".');
      const nonce = randomBytes(16).toString('hex');
      return reply
        .header('content-security-policy', contentPolicy(nonce))
        .type('text/html; charset=utf-8')
        .send((await readFile(page, 'utf8')).replace(NONCE_MARK, nonce));
    });
  }

  if (!existsSync(page)) return;
  app.register(async (scope) => {
    // An asset's name changes with its content.
    await scope.register(staticFiles, {
      root: join(folder, 'assets'),
      serve: false,
      immutable: true,
      maxAge: '1y',
    });
    scope.get<{ Params: { file: string } }>('/portal/assets/:file', options, (request, reply) =>
      reply.sendFile(request.params.file),
    );
  });
}
