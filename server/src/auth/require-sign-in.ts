import { toInstant } from '@workforce/core/dates';
import { compiledOnce } from '../database/compiled';
import type { Api } from '../http/api';
import { forbidden, Refused } from '../http/refusal';
import { setupCache } from '../organisation/setup';
import { toUser, USER_COLUMNS } from '../people/queries';
import { hashOf } from './tokens';

export const notSignedIn = (): Refused => new Refused(401, 'not_signed_in', 'Sign in to continue.');

const holderOf = compiledOnce((db, { accessHash, now }: Record<'accessHash' | 'now', string>) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .innerJoin('org', 'org.id', 'users.orgId')
    .select([...USER_COLUMNS, 'signInId', 'users.revision as userRevision', 'org.revision as orgRevision'])
    .where('accessHash', '=', accessHash)
    .where('accessExpiresAt', '>', now),
);

/** Tokens are looked up on every request, so disabling an account takes effect at once, on every server. */
export function requireSignIn({ app, database, clock }: Api): void {
  const setupAt = setupCache(database.reader);

  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const { config, url } = request.routeOptions;
    if (config.public) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    const [row] = await holderOf(database.reader, { accessHash: hashOf(token), now: toInstant(clock()) });
    if (!row?.active) throw notSignedIn();

    const { signInId, userRevision, orgRevision, ...user } = row;
    if (url?.startsWith('/admin/') && !user.isAdmin) throw forbidden('Only an admin may do that.');
    request.caller = {
      actor: toUser(user),
      signInId,
      setup: await setupAt(orgRevision),
      revision: `${orgRevision}.${userRevision}`,
    };
  });
}
