import { randomUUID } from 'node:crypto';
import { addDays } from '@workforce/core/dates';
import { UNSTARTED } from '@workforce/core/visits';
import { PEOPLE, type SampleContext } from '../demo/cast';
import { saveVisit } from './queries';

const DAYS_PLANNED = 7;

const CUSTOMERS = [
  { customer: 'Al Noor Clinic', lat: 24.7751, lng: 46.7394 },
  { customer: 'Olaya Bakery', lat: 24.7386, lng: 46.6772 },
  { customer: 'Malaz School', lat: 24.6894, lng: 46.7527 },
];

export async function sampleVisits({ db, today }: SampleContext): Promise<void> {
  for (let day = 0; day < DAYS_PLANNED; day++) {
    const plan = { engineerId: PEOPLE.engineer.id, date: addDays(today, day) };
    for (const [index, place] of CUSTOMERS.entries()) {
      await saveVisit(db, { ...UNSTARTED, ...plan, ...place, id: randomUUID(), order: index + 1 });
    }
  }
}
