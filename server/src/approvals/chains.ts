import { ROLES } from '@workforce/core/organisation';
import {
  type ApprovalChain,
  type ChainLevel,
  MAX_CHAIN_LEVELS,
  REQUEST_KINDS,
  type RequestKind,
} from '@workforce/core/requests';
import { z } from 'zod';
import type { Db } from '../database/tables';
import { upsert } from '../database/upsert';
import { adminResource } from '../http/admin-resource';
import type { Api } from '../http/api';
import { uuid } from '../http/fields';
import { invalidField } from '../http/refusal';
import { listUsers } from '../people/queries';

const levelSchema = z
  .object({
    level: z.int().min(1).max(MAX_CHAIN_LEVELS),
    approverRole: z.enum(ROLES).nullish(),
    approverId: uuid.nullish(),
  })
  .refine((level) => !level.approverRole !== !level.approverId, 'needs either approverRole or approverId');

const chainSchema = z.object({
  kind: z.enum(REQUEST_KINDS),
  levels: z
    .array(levelSchema)
    .min(1)
    .max(MAX_CHAIN_LEVELS)
    .refine((levels) => new Set(levels.map(({ level }) => level)).size === levels.length, 'a level repeats'),
});

async function listChains(db: Db, id?: string): Promise<ApprovalChain[]> {
  const all = db.selectFrom('approvalChains').selectAll().orderBy('kind');
  const rows = await (id ? all.where('id', '=', id) : all).execute();
  return rows.map((row) => ({ ...row, levels: JSON.parse(row.levels) as ChainLevel[] }));
}

/** In order. Empty for a kind with no chain. */
export async function levelsOf(db: Db, kind: RequestKind): Promise<ChainLevel[]> {
  return (await listChains(db)).find((chain) => chain.kind === kind)?.levels ?? [];
}

export const hasChain = async (db: Db, kind: RequestKind): Promise<boolean> =>
  (await levelsOf(db, kind)).length > 0;

/** A kind has one chain, so this replaces any other of the same kind. */
export async function saveChain(db: Db, { id, kind, levels }: ApprovalChain): Promise<void> {
  for (const [index, { approverId }] of levels.entries()) {
    if (approverId && (await listUsers(db, approverId)).length === 0) {
      throw invalidField(`levels.${index}.approverId`, 'there is no such person');
    }
  }
  await db.deleteFrom('approvalChains').where('kind', '=', kind).execute();
  const inOrder = levels.toSorted((a, b) => a.level - b.level);
  await upsert(db, 'approvalChains', { id, kind, levels: JSON.stringify(inOrder) });
}

export function chainRoutes(api: Api): void {
  adminResource(api, {
    kind: 'approval-chains',
    noun: 'approval chain',
    schema: chainSchema,
    list: listChains,
    save: ({ db }, chain) => saveChain(db, chain),
    remove: ({ db }, { id }) => db.deleteFrom('approvalChains').where('id', '=', id).execute(),
  });
}
