import { groupInto } from '@workforce/core/collections';
import type { Instant } from '@workforce/core/dates';
import { leadsPeople, type User } from '@workforce/core/organisation';
import type { ProjectList, StaffedProject } from '@workforce/core/projects';
import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
import { compiledOnce } from '../database/compiled';
import { insertRows } from '../database/insert-rows';
import { type Db, type Tables, toBit } from '../database/tables';
import { upsert } from '../database/upsert';

/** True of an active project that names the person, or names nobody. */
export function isOpenTo(eb: ExpressionBuilder<Tables, 'projects'>, userId: string): Expression<SqlBool> {
  const members = eb
    .selectFrom('projectMembers')
    .select('userId')
    .whereRef('projectMembers.projectId', '=', 'projects.id');
  return eb.and([
    eb('active', '=', 1),
    eb.or([eb.exists(members.where('userId', '=', userId)), eb.not(eb.exists(members))]),
  ]);
}

const allSiteLinks = compiledOnce((db) => db.selectFrom('projectSites').selectAll().orderBy('siteId'));

async function loadSiteIds(db: Db): Promise<(projectId: string) => string[]> {
  const links = await allSiteLinks(db, {});
  const byProject = groupInto(links, ({ projectId }) => projectId);
  return (projectId) => (byProject.get(projectId) ?? []).map(({ siteId }) => siteId);
}

export async function listProjects(db: Db, id?: string): Promise<StaffedProject[]> {
  const projects = db.selectFrom('projects').select(['id', 'name', 'active']).orderBy('name');
  const members = db.selectFrom('projectMembers').selectAll().orderBy('userId');
  const rows = await (id ? projects.where('id', '=', id) : projects).execute();
  const memberRows = await (id ? members.where('projectId', '=', id) : members).execute();
  const membersOf = groupInto(memberRows, ({ projectId }) => projectId);
  const siteIdsOf = await loadSiteIds(db);
  return rows.map((row) => ({
    ...row,
    active: row.active === 1,
    siteIds: siteIdsOf(row.id),
    userIds: (membersOf.get(row.id) ?? []).map(({ userId }) => userId),
  }));
}

type ForUser = Record<'userId', string>;
type Names = SelectQueryBuilder<Tables, 'projects', Record<'id' | 'name', string>>;

const names = (db: Db): Names => db.selectFrom('projects').select(['id', 'name']).orderBy('name');
const closedTo = (db: Db, { userId }: ForUser): Names =>
  names(db).where((eb) => eb.not(isOpenTo(eb, userId)));

const allOpen = compiledOnce((db, { userId }: ForUser) => names(db).where((eb) => isOpenTo(eb, userId)));
const allClosed = compiledOnce(closedTo);
const closedButPunchedOn = compiledOnce((db, { userId }: ForUser) =>
  closedTo(db, { userId }).where(
    'id',
    'in',
    db.selectFrom('punches').select('projectId').where('userId', '=', userId),
  ),
);

export async function projectsFor(db: Db, user: User): Promise<ProjectList> {
  const seesOthersPunches = leadsPeople(user) || user.isAdmin;
  const open = await allOpen(db, { userId: user.id });
  const siteIdsOf = await loadSiteIds(db);
  return {
    projects: open.map((project) => ({ ...project, active: true, siteIds: siteIdsOf(project.id) })),
    others: await (seesOthersPunches ? allClosed : closedButPunchedOn)(db, { userId: user.id }),
  };
}

export async function clearLinks(db: Db, projectId: string): Promise<void> {
  await db.deleteFrom('projectSites').where('projectId', '=', projectId).execute();
  await db.deleteFrom('projectMembers').where('projectId', '=', projectId).execute();
}

export async function saveProject(db: Db, project: StaffedProject, changedAt: Instant): Promise<void> {
  const { id: projectId, name, active, siteIds, userIds } = project;
  await upsert(db, 'projects', { id: projectId, name, active: toBit(active), changedAt });
  await clearLinks(db, projectId);
  await insertRows(
    db,
    'projectSites',
    siteIds.map((siteId) => ({ projectId, siteId })),
  );
  await insertRows(
    db,
    'projectMembers',
    userIds.map((userId) => ({ projectId, userId })),
  );
}
