import type { Context } from '../http/api';
import { againstRules } from '../http/refusal';
import type { MediaPurpose } from './tables';

/** Inside a write: refuses unless each photo is the actor's own upload, and keeps them from being cleared. */
export async function claimMedia(
  { db, actor }: Pick<Context, 'db' | 'actor'>,
  ids: readonly string[],
  purpose: MediaPurpose,
): Promise<void> {
  const wanted = [...new Set(ids)];
  if (wanted.length === 0) return;
  const own = await db
    .selectFrom('media')
    .select('id')
    .where('id', 'in', wanted)
    .where('userId', '=', actor.id)
    .execute();
  if (own.length < wanted.length) {
    throw againstRules('photo_missing', 'A photo has not been uploaded.', { missingMedia: true });
  }
  await db
    .updateTable('media')
    .set({ purpose })
    .where('id', 'in', wanted)
    .where('purpose', 'is', null)
    .execute();
}
