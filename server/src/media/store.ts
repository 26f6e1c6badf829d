import { createHash } from 'node:crypto';
import { toInstant } from '@workforce/core/dates';
import { PHOTO_SIZES, type PhotoSize } from '@workforce/core/media';
import type { Db } from '../database/tables';
import { approvesFormWith } from '../forms/photo-access';
import type { Context } from '../http/api';
import { againstRules, notFound, Refused } from '../http/refusal';
import { requireSight } from '../people/access';
import type { Pictures } from './clean-image';
import type { MediaPurpose } from './tables';

export const digestOf = ({ full }: Pictures): string => createHash('sha256').update(full).digest('base64url');

interface Upload {
  id: string;
  userId: string;
  pictures: Pictures;
  /** Only for a photo that is in use from the start. */
  purpose?: MediaPurpose;
}

/** A repeat has no effect. A stored photo can never be replaced. */
export async function storePhoto(
  { db, now }: { db: Db; now: number },
  { id, userId, pictures, purpose }: Upload,
): Promise<void> {
  const digest = digestOf(pictures);
  const held = await db
    .selectFrom('media')
    .select(['userId', 'digest'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (held?.userId === userId && held.digest === digest) return;
  if (held) throw againstRules('id_conflict', 'This id was already used for another photo.');
  await db
    .insertInto('media')
    .values({ id, userId, digest, purpose: purpose ?? null, uploadedAt: toInstant(now) })
    .execute();
  await db
    .insertInto('pictures')
    .values(PHOTO_SIZES.map((size) => ({ mediaId: id, size, jpeg: pictures[size] })))
    .execute();
}

export async function loadPhoto(context: Context, id: string, size: PhotoSize): Promise<Buffer> {
  const { db } = context;
  const media = await db
    .selectFrom('media')
    .select(['id', 'userId', 'purpose'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!media) throw notFound('photo');
  const isApprover = media.purpose === 'form' && (await approvesFormWith(db, context.actor.id, media));
  if (!isApprover) await requireSight(context, media.userId);
  const picture = await db
    .selectFrom('pictures')
    .select('jpeg')
    .where('mediaId', '=', id)
    .where('size', '=', size)
    .executeTakeFirst();
  if (!picture)
    throw new Refused(404, 'photo_erased', 'This photo was deleted at the end of its retention time.');
  return picture.jpeg;
}
