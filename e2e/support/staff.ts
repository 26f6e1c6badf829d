import { randomUUID } from 'node:crypto';
import { PEOPLE, SAMPLE_PASSWORD, SITES } from '../../server/src/demo/cast';

/** A new report of the sample's supervisor, with no punches whatever the hour. */
export async function hire(demo, name, traits = {}) {
  const user = {
    name,
    username: name.toLowerCase().replaceAll(' ', '.'),
    password: SAMPLE_PASSWORD,
    role: 'employee',
    supervisorId: PEOPLE.supervisor.id,
    ...traits,
  };
  await (await demo.as('admin')).put(`/admin/users/${randomUUID()}`, user);
  return demo.as(user.username);
}

export function clockIn(person, at = new Date().toISOString()) {
  const { lat, lng } = SITES.northGate;
  const sentAt = new Date().toISOString();
  return person.post('/punches', { kind: 'in', at, sentAt, lat, lng, accuracyM: 8 });
}
