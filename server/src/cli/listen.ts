import type { AddressInfo, Socket } from 'node:net';
import { HOUR_MS } from '@workforce/core/dates';
import { InvalidArgumentError } from 'commander';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/database';
import { features } from '../features';

export const DEFAULT_PORT = 8443;
export const LOGGER = { level: 'warn' };

const STOP_WITHIN_MS = 60_000;
const STOP_CHECK_MS = 50;
const CROWDED_CONNECTIONS = 100;
const CROWDED_KEEP_ALIVE_MS = 2000;
/** Node's 511 overflows when a shift starts, and each phone turned away waits a second or more to try again. */
const WAITING_CONNECTIONS = 4096;

export function parsePort(typed: string): number {
  if (!/^\d{1,5}$/.test(typed) || Number(typed) > 65_535)
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  return Number(typed);
}

async function sweep(app: FastifyInstance, database: Database): Promise<void> {
  for (const feature of features) {
    await feature.sweep?.(database, Date.now()).catch((error: Error) => {
      app.log.error({ stack: error.stack }, 'Clearing expired data failed');
    });
  }
}

/**
 * Node's own close waits for as long as a client keeps its connection open. This one hangs up once the last
 * request is answered, or on a client that stalls.
 */
function gracefulCloser(app: FastifyInstance): () => Promise<void> {
  let inFlight = 0;
  const answered = (): void => void inFlight--;
  app.server.on('request', (_request, response) => {
    inFlight++;
    response.on('close', answered);
  });
  return async () => {
    const deadline = Date.now() + STOP_WITHIN_MS;
    const watch = setInterval(() => {
      if (inFlight === 0 || Date.now() > deadline) app.server.closeAllConnections();
    }, STOP_CHECK_MS);
    await app.close();
    clearInterval(watch);
  };
}

/** An idle TLS connection holds over 100 kB, so ten thousand phones cannot each keep one between polls. */
function shortenKeepAliveWhenCrowded({ server }: FastifyInstance): void {
  const usualMs = server.keepAliveTimeout;
  let open = 0;
  function count(change: number): void {
    open += change;
    server.keepAliveTimeout = open > CROWDED_CONNECTIONS ? CROWDED_KEEP_ALIVE_MS : usualMs;
  }
  // A proxy's plain connections are not counted: it may not heed the time that each reply announces.
  server.on('secureConnection', (socket: Socket) => {
    count(1);
    socket.once('close', () => count(-1));
  });
}

/** Serves until a signal, then finishes the requests in flight. Resolves to the port, once it is open. */
export async function listen(
  app: FastifyInstance,
  database: Database,
  address: { host: string; port: number },
): Promise<number> {
  const closeServer = gracefulCloser(app);
  shortenKeepAliveWhenCrowded(app);
  await app.listen({ ...address, backlog: WAITING_CONNECTIONS }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${address.port} is in use. Stop the other program, or choose another with --port.`);
  });
  let sweeping = sweep(app, database);
  const hourly = setInterval(() => (sweeping = sweep(app, database)), HOUR_MS);

  async function stop(): Promise<void> {
    clearInterval(hourly);
    await closeServer();
    await sweeping;
    await database.close();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
  return (app.server.address() as AddressInfo).port;
}
