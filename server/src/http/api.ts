import type { WriteBody } from '@workforce/core/api';
import type { User } from '@workforce/core/organisation';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { z } from 'zod';
import type { Database } from '../database/database';
import type { Db } from '../database/tables';
import { type Setup, touchEveryone } from '../organisation/setup';
import { writeOnce } from './receipts';

export interface Caller {
  actor: User;
  /** Stays the same through every refresh of one sign-in. */
  signInId: string;
  setup: Setup;
  revision: string;
}

export interface Context extends Caller {
  db: Db;
  now: number;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}

interface Route<Params, Query, Body> {
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
}

type Handler<Params, Query, Body> = (
  context: Context & { params: Params; query: Query; body: Body },
  reply: FastifyReply,
) => Promise<object>;

function schemaOf({ summary, params, query, body }: Route<unknown, unknown, unknown>): FastifySchema {
  return { summary, ...(params && { params }), ...(query && { querystring: query }), ...(body && { body }) };
}

/** The doors that features add routes through. All need a signed-in caller, and `/admin/…` an admin. */
export class Api {
  constructor(
    /** For the few routes that fit no door, such as public ones and uploads. */
    readonly app: FastifyInstance,
    readonly database: Database,
    readonly clock: () => number,
  ) {}

  read<Params, Query>(
    url: string,
    route: Route<Params, Query, never>,
    handler: Handler<Params, Query, never>,
  ): void {
    this.app.get(url, { schema: schemaOf(route) }, (request, reply) =>
      handler(this.contextOf(request, this.database.reader), reply),
    );
  }

  /** A write from a phone's outbox: one transaction, with a receipt that makes repeats harmless. */
  write<Params, Body extends WriteBody>(
    url: string,
    route: Route<Params, never, Body> & { body: z.ZodType<Body> },
    handler: Handler<Params, never, Body>,
  ): void {
    this.app.post(url, { schema: schemaOf(route) }, async (request, reply) => {
      const attempt = { userId: request.caller.actor.id, path: request.url, body: request.body as Body };
      const answer = await writeOnce(this.database, attempt, (db) =>
        handler(this.contextOf(request, db), reply),
      );
      return reply.code(answer.status).type('application/json').send(answer.reply);
    });
  }

  /** An admin's change to the configuration: one transaction, after which every phone reads afresh. */
  configure<Params, Body>(
    method: 'PUT' | 'POST' | 'DELETE',
    url: `/admin/${string}`,
    route: Route<Params, never, Body>,
    handler: Handler<Params, never, Body>,
  ): void {
    this.app.route({
      method,
      url,
      schema: schemaOf(route),
      handler: (request, reply) =>
        this.database.write(async (db) => {
          await touchEveryone(db);
          return handler(this.contextOf(request, db), reply);
        }),
    });
  }

  /** The route's zod schemas have already replaced these parts of the request with their output. */
  contextOf<Params, Query, Body>(
    request: FastifyRequest,
    db: Db,
  ): Context & { params: Params; query: Query; body: Body } {
    const { actor, signInId, setup, revision } = request.caller;
    return {
      actor,
      signInId,
      setup,
      revision,
      db,
      now: this.clock(),
      params: request.params as Params,
      query: request.query as Query,
      body: request.body as Body,
    };
  }
}
