import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@workforce/core/dates';
import { PEOPLE, type SampleContext, type Worker } from '../demo/cast';
import type { Pictures } from '../media/clean-image';
import { digestOf, storePhoto } from '../media/store';
import { listUsers } from '../people/queries';
import { drawPortrait, type Sitter } from './portrait';
import { SITTERS } from './sitters';
import { addToReview, setPunchFlag } from './store';
import { giveVerdict } from './verdicts';

const REVIEWED_AFTER_MS = 40 * MINUTE_MS;
const STAND_IN: Sitter = { serial: 8, hair: 'beard' };

async function picturesOf(sitter: Sitter, pose: number): Promise<Pictures> {
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(Buffer.from(drawPortrait(sitter, pose)))
    .jpeg()
    .toBuffer();
  return { full: jpeg, thumbnail: jpeg };
}

/** Imran sends yesterday's selfie again, and someone else stands in for Tariq. */
function twoSelfies(worker: Worker, sitter: Sitter): Promise<Pictures[]> {
  const latest = picturesOf(worker === PEOPLE.tariq ? STAND_IN : sitter, worker === PEOPLE.imran ? 0 : 1);
  return Promise.all([latest, picturesOf(sitter, 0)]);
}

/** Each of the crew has one selfie that waits for review, and an accepted one from the clock-in before. */
export async function sampleSelfies({ db, now }: SampleContext): Promise<void> {
  const [actor] = await listUsers(db, PEOPLE.supervisor.id);
  const drawn = await Promise.all(
    [...SITTERS].map(async ([worker, sitter]) => ({ worker, selfies: await twoSelfies(worker, sitter) })),
  );
  for (const { worker, selfies } of drawn) {
    const clockIns = await db
      .selectFrom('punches')
      .select(['id', 'userId', 'at', 'flags'])
      .where('userId', '=', worker.id)
      .where('kind', '=', 'in')
      .orderBy('at', 'desc')
      .limit(selfies.length)
      .execute();
    for (const [age, pictures] of selfies.entries()) {
      const punch = clockIns[age];
      if (!punch || !actor) continue;
      const selfieFileId = randomUUID();
      await storePhoto({ db, now }, { id: selfieFileId, userId: worker.id, pictures, purpose: 'selfie' });
      await db.updateTable('punches').set({ selfieFileId }).where('id', '=', punch.id).execute();
      await addToReview(db, { ...punch, selfieFileId }, digestOf(pictures));
      if (age > 0) {
        const reviewing = { db, actor, now: Date.parse(punch.at) + REVIEWED_AFTER_MS };
        await giveVerdict(reviewing, { id: randomUUID(), punchIds: [punch.id], verdict: 'accepted' });
      } else if (worker === PEOPLE.imran) await setPunchFlag(db, punch, 'selfie_reused', true);
    }
  }
}
