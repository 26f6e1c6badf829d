import { toInstant } from '@workforce/core/dates';
import type { Feature } from '../feature';
import { authRoutes } from './routes';
import { migrations } from './tables';

export const authFeature: Feature = {
  migrations,
  routes: authRoutes,
  sweep: (database, now) =>
    database.write(async (db) => {
      await db.deleteFrom('tokens').where('refreshExpiresAt', '<=', toInstant(now)).execute();
      await db.deleteFrom('signInAttempts').where('expiresAt', '<=', toInstant(now)).execute();
    }),
};
