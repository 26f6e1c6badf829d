import type { Punch, PunchFlag } from '@workforce/core/punch';
import type { Db } from '../database/tables';
import { lineUpFrom } from '../people/access';
import { touchUsers } from '../people/queries';

export async function addToReview(
  db: Db,
  { id, userId, at, selfieFileId }: Pick<Punch, 'id' | 'userId' | 'at' | 'selfieFileId'>,
  digest: string | null,
): Promise<void> {
  await db
    .insertInto('selfies')
    .values({ punchId: id, userId, takenAt: at, fileId: selfieFileId, digest })
    .execute();
  // The owner's phone learns of it by the punch that it came with.
  const [, ...above] = await lineUpFrom(db, userId);
  await touchUsers(
    db,
    above.map((person) => person.id),
  );
}

/** Flags take no part in any total, so this never changes hours. */
export async function setPunchFlag(
  db: Db,
  punch: { id: string; flags: string },
  flag: PunchFlag,
  isSet: boolean,
): Promise<void> {
  const others = punch.flags.split(',').filter((held) => held && held !== flag);
  const flags = (isSet ? [...others, flag] : others).join(',');
  if (flags !== punch.flags)
    await db.updateTable('punches').set({ flags }).where('id', '=', punch.id).execute();
}
