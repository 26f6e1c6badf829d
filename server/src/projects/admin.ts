import { toInstant } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { z } from 'zod';
import type { Db } from '../database/tables';
import { adminResource } from '../http/admin-resource';
import type { Api } from '../http/api';
import { name, uuid } from '../http/fields';
import { invalidField } from '../http/refusal';
import { clearLinks, listProjects, saveProject } from './queries';

const ids = z.array(uuid).max(LIMITS.peoplePerCall);

/** The ids without repeats. Refuses one that names no record. */
async function knownIds(db: Db, table: 'sites' | 'users', field: string, given: string[]): Promise<string[]> {
  if (given.length === 0) return [];
  const rows = await db.selectFrom(table).select('id').where('id', 'in', given).execute();
  const known = new Set(rows.map(({ id }) => id));
  const unknown = given.find((id) => !known.has(id));
  if (unknown) throw invalidField(field, `${unknown} is not among the ${table}`);
  return [...known];
}

export function projectAdminRoutes(api: Api): void {
  adminResource(api, {
    kind: 'projects',
    noun: 'project',
    schema: z.object({ name, siteIds: ids, userIds: ids, active: z.boolean() }),
    defaults: { siteIds: [], userIds: [], active: true },
    list: listProjects,
    async save({ db, now }, project) {
      const siteIds = await knownIds(db, 'sites', 'siteIds', project.siteIds);
      const userIds = await knownIds(db, 'users', 'userIds', project.userIds);
      await saveProject(db, { ...project, siteIds, userIds }, toInstant(now));
    },
    usedBy: [['punches', 'projectId', 'punches']],
    async remove({ db }, { id }) {
      await clearLinks(db, id);
      await db.deleteFrom('projects').where('id', '=', id).execute();
    },
  });
}
