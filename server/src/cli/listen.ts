import type { AddressInfo } from 'node:net';
import { HOUR_MS } from '@workforce/core/dates';
import { InvalidArgumentError } from 'commander';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/database';
import { features } from '../features';

export const DEFAULT_PORT = 8443;
export const LOGGER = { level: 'warn' };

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

/** Serves until a signal, then finishes the requests in flight. Resolves to the port, once it is open. */
export async function listen(
  app: FastifyInstance,
  database: Database,
  address: { host: string; port: number },
): Promise<number> {
  await app.listen(address).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${address.port} is in use. Stop the other program, or choose another with --port.`);
  });
  let sweeping = sweep(app, database);
  const hourly = setInterval(() => (sweeping = sweep(app, database)), HOUR_MS);

  async function stop(): Promise<void> {
    clearInterval(hourly);
    await app.close();
    await sweeping;
    await database.close();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
  return (app.server.address() as AddressInfo).port;
}
