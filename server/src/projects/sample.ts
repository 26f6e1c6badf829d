import { randomUUID } from 'node:crypto';
import { toInstant } from '@workforce/core/dates';
import { PEOPLE, type SampleContext, SITES, type Worker } from '../demo/cast';
import { saveProject } from './queries';

const { northGate, towerB, depot } = SITES;

export async function sampleProjects({ db }: SampleContext): Promise<void> {
  async function add(name: string, sites: { id: string }[], people: Worker[]): Promise<string> {
    const id = randomUUID();
    const links = { siteIds: sites.map((site) => site.id), userIds: people.map((person) => person.id) };
    await saveProject(db, { id, name, active: true, ...links }, toInstant(0));
    return id;
  }

  const { employee, supervisor, engineer, maria, imran, tariq } = PEOPLE;
  await add('Routine maintenance', [northGate, towerB, depot], []);
  await add('Depot solar roof', [depot], [engineer, tariq]);
  await add('Gate barrier upgrade', [northGate], [employee, supervisor]);
  const projectId = await add('Lobby refit', [towerB], [employee, supervisor, maria, imran]);
  await db
    .updateTable('punches')
    .set({ projectId })
    .where('userId', 'in', [maria.id, imran.id])
    .where('kind', '=', 'in')
    .where('source', '=', 'self')
    // An edited punch must keep matching its audit entry.
    .where('version', '=', 1)
    .execute();
}
