import { inChunks } from '@workforce/core/collections';
import { addDays, type DateRange, toInstant } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import type { PunchFlag } from '@workforce/core/punch';
import {
  inReviewOrder,
  type Selfie,
  type SelfieList,
  SELFIES_PER_CALL,
  type Verdict,
} from '@workforce/core/selfies';
import { momentInZone } from '@workforce/core/zone';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../database/tables';
import type { Context } from '../http/api';

type Source = Pick<Context, 'db' | 'setup'>;
type Matching = SelectQueryBuilder<Tables, 'selfies' | 'punches', object>;

export interface SelfieFilter {
  /** Everyone, when left out. */
  userIds?: readonly string[];
  status?: Verdict | 'pending';
  range?: DateRange;
}

/** One query for each batch of people. */
function matching({ db, setup }: Source, { userIds, status, range }: SelfieFilter): Matching[] {
  let query = db.selectFrom('selfies').innerJoin('punches', 'punches.id', 'selfies.punchId');
  if (status === 'pending')
    query = query.where('selfies.verdict', 'is', null).where('punches.voided', '=', 0);
  else if (status) query = query.where('selfies.verdict', '=', status);
  if (range) {
    const startOf = (date: string): string => toInstant(momentInZone(date, '00:00', setup.org.timezone));
    query = query
      .where('selfies.takenAt', '>=', startOf(range.from))
      .where('selfies.takenAt', '<', startOf(addDays(range.to, 1)));
  }
  if (!userIds) return [query];
  return inChunks(userIds, LIMITS.peoplePerCall).map((ids) => query.where('selfies.userId', 'in', ids));
}

export async function countSelfies(source: Source, filter: SelfieFilter): Promise<number> {
  let total = 0;
  for (const query of matching(source, filter)) {
    const { count } = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirstOrThrow();
    total += Number(count);
  }
  return total;
}

async function firstOf({ db }: Source, query: Matching): Promise<Selfie[]> {
  // Cut before the joins, so that a reference is looked up only for the rows that are shown.
  const first = query
    .selectAll('selfies')
    .select(['punches.siteId', 'punches.distanceM', 'punches.flags', 'punches.receivedAt'])
    .orderBy((eb) => eb('punches.flags', '=', ''))
    .orderBy('selfies.takenAt', 'desc')
    .limit(SELFIES_PER_CALL);
  const rows = await db
    .selectFrom(first.as('shown'))
    .innerJoin('users as owner', 'owner.id', 'shown.userId')
    .leftJoin('selfieVerdicts as given', (join) =>
      join.onRef('given.punchId', '=', 'shown.punchId').onRef('given.id', '=', 'shown.verdictId'),
    )
    .leftJoin('users as reviewer', 'reviewer.id', 'given.reviewerId')
    .leftJoin('selfies as reference', (join) =>
      join.on('reference.punchId', '=', (eb) =>
        eb
          .selectFrom('selfies as accepted')
          .select('accepted.punchId')
          .whereRef('accepted.userId', '=', 'shown.userId')
          .where('accepted.verdict', '=', 'accepted')
          .where('accepted.fileId', 'is not', null)
          .whereRef('accepted.punchId', '<>', 'shown.punchId')
          .orderBy('accepted.takenAt', 'desc')
          .limit(1),
      ),
    )
    .selectAll('shown')
    .select([
      'owner.name',
      'given.reason',
      'given.reviewerId',
      'given.at as reviewedAt',
      'reviewer.name as reviewerName',
    ])
    .select(['reference.fileId as referenceId', 'reference.takenAt as referenceAt'])
    .execute();
  return rows.map(({ verdict, reviewerId, reviewerName, reviewedAt, referenceId, referenceAt, ...row }) => ({
    punchId: row.punchId,
    person: { id: row.userId, name: row.name },
    at: row.takenAt,
    receivedAt: row.receivedAt,
    siteId: row.siteId,
    distanceM: row.distanceM,
    flags: row.flags ? (row.flags.split(',') as PunchFlag[]) : [],
    fileId: row.fileId,
    reference: referenceId && referenceAt ? { fileId: referenceId, at: referenceAt } : null,
    review:
      verdict && reviewerId && reviewedAt
        ? {
            verdict,
            reason: row.reason,
            at: reviewedAt,
            reviewer: { id: reviewerId, name: reviewerName ?? '' },
          }
        : null,
  }));
}

export async function listSelfies(source: Source, filter: SelfieFilter): Promise<SelfieList> {
  const found: Selfie[] = [];
  for (const query of matching(source, filter)) found.push(...(await firstOf(source, query)));
  return {
    selfies: found.sort(inReviewOrder).slice(0, SELFIES_PER_CALL),
    total: found.length < SELFIES_PER_CALL ? found.length : await countSelfies(source, filter),
  };
}
