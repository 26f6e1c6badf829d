import { hashPassword } from '../auth/passwords';
import { endSignIns } from '../auth/tokens';
import type { Feature } from '../feature';
import { adminResource } from '../http/admin-resource';
import { listUsers } from './queries';
import { listReports } from './reports';
import { checkAnotherAdminRemains, saveUser, USER_DEFAULTS, userSchema } from './save-user';
import { migrations } from './tables';

export const peopleFeature: Feature = {
  migrations,
  routes(api) {
    api.read('/reports', { summary: 'List the people you act for' }, listReports);

    adminResource(api, {
      kind: 'users',
      noun: 'person',
      schema: userSchema,
      defaults: USER_DEFAULTS,
      list: listUsers,
      async save({ db, setup }, { password, ...fields }, before) {
        const passwordHash = password && (await hashPassword(password));
        await saveUser(db, { ...fields, orgId: setup.org.id }, { before, passwordHash });
      },
      usedBy: [
        ['users', 'supervisorId', 'their reports'],
        ['punches', 'userId', 'punches'],
        ['scheduleEntries', 'userId', 'scheduled days'],
        ['receipts', 'userId', 'records that they sent'],
        ['formAssignments', 'userId', 'assigned forms'],
        ['visits', 'engineerId', 'visits'],
        ['replacedEntries', 'userId', 'scheduled days'],
        ['media', 'userId', 'photos'],
        ['auditEntries', 'actorId', 'audit entries'],
      ],
      async remove({ db }, user) {
        if (user.isAdmin) await checkAnotherAdminRemains(db, user.id);
        await endSignIns(db, user.id);
        await db.deleteFrom('users').where('id', '=', user.id).execute();
      },
    });
  },
};
