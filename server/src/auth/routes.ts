import type { SignInReply } from '@workforce/core/api';
import { signInName } from '@workforce/core/digits';
import { LIMITS } from '@workforce/core/limits';
import type { User } from '@workforce/core/organisation';
import type { FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Db } from '../database/tables';
import type { Api } from '../http/api';
import { password, text } from '../http/fields';
import { Refused } from '../http/refusal';
import { findCredentials } from '../people/queries';
import { countAttempt, forgiveAttempt } from './attempts';
import { hashPassword, passwordMatches } from './passwords';
import { notSignedIn } from './require-sign-in';
import { endSignIn, endSignIns, refreshSignIn, startSignIn } from './tokens';

const typedPassword = z.string().max(LIMITS.maxPasswordLength);
const refreshBody = z.object({ refreshToken: z.string().max(1000) });

interface Proof {
  typedName: string;
  password: string;
  refusal: Refused;
}

export function authRoutes({ app: scope, database, clock }: Api): void {
  const app = scope.withTypeProvider<ZodTypeProvider>();
  const config = { public: true };

  /** Checks a password within the attempt limits, then runs `granted` in a write. */
  async function withPassword<Result>(
    request: Pick<FastifyRequest, 'ip'>,
    proof: Proof,
    granted: (db: Db, user: User) => Promise<Result>,
  ): Promise<Result> {
    const name = signInName(proof.typedName);
    const checked = await findCredentials(database.reader, name);
    const attempt = { name, address: request.ip, passwordHash: checked?.passwordHash };
    await database.write((db) => countAttempt(db, attempt, clock()));
    if (!(await passwordMatches(proof.password, checked?.passwordHash))) throw proof.refusal;
    return database.write(async (db) => {
      // The account may have been reset or disabled while the hash was being checked.
      const current = await findCredentials(db, name);
      if (!current || current.passwordHash !== checked?.passwordHash) throw proof.refusal;
      if (!current.user.active) {
        throw new Refused(403, 'account_disabled', 'Account disabled, contact your administrator');
      }
      await forgiveAttempt(db, attempt);
      return granted(db, current.user);
    });
  }

  const loginBody = z.object({ username: text(LIMITS.emailLength), password: typedPassword });
  app.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in', security: [], body: loginBody } },
    (request) => {
      const refusal = new Refused(401, 'invalid_credentials', 'Invalid credentials');
      const proof = { typedName: request.body.username, password: request.body.password, refusal };
      return withPassword<SignInReply>(request, proof, async (db, user) => ({
        ...(await startSignIn(db, user.id, clock())),
        user,
      }));
    },
  );

  const refreshSchema = { summary: 'Get a new pair of tokens', security: [], body: refreshBody };
  app.post('/auth/refresh', { config, schema: refreshSchema }, async ({ body }) => {
    const pair = await database.write((db) => refreshSignIn(db, body.refreshToken, clock()));
    if (!pair) throw notSignedIn();
    return pair;
  });

  const logoutSchema = { summary: 'Sign out', security: [], body: refreshBody };
  app.post('/auth/logout', { config, schema: logoutSchema }, async ({ body }) => {
    await database.write((db) => endSignIn(db, body.refreshToken));
    return { signedOut: true };
  });

  const passwordSchema = {
    summary: 'Change your password, which signs your other phones out',
    body: z.object({ currentPassword: typedPassword, newPassword: password }),
  };
  app.post('/auth/password', { schema: passwordSchema }, async (request) => {
    const { body, caller } = request;
    const refusal = new Refused(403, 'wrong_password', 'The current password is wrong.', {
      field: 'currentPassword',
    });
    const passwordHash = await hashPassword(body.newPassword);
    const proof = { typedName: caller.actor.username, password: body.currentPassword, refusal };
    return withPassword(request, proof, async (db, { id }) => {
      await db.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
      await endSignIns(db, id, caller.signInId);
      return { changed: true };
    });
  });
}
