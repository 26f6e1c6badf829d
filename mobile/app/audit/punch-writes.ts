import { i18n } from '@lingui/core';
import {
  editedFields,
  type EditPunchBody,
  isStale,
  type ManualPunchBody,
  manualPunchFrom,
  type VoidPunchBody,
} from '@workforce/core/manual-punch';
import type { AppConfig } from '@workforce/core/organisation';
import type { Punch } from '@workforce/core/punch';
import { punchKindLabel } from '@/components/attendance/looks';
import { isItemOf, type TimelineDraft, type Write } from '@/hooks/api/writes';
import type { OutboxItem } from '@/offline/outbox';
import { formatDateTime, isolate, joinFacts } from '@/utils/format';

interface About {
  personName: string;
}

interface AboutPunch extends About {
  before: Punch;
}

/** What one of this phone's manual writes does to its punch. */
export interface PunchChange {
  before: Punch | null;
  after: Punch;
}

export function changeIn(item: OutboxItem, actorId: string): PunchChange | null {
  if (isItemOf(manualPunchWrite, item))
    return { before: null, after: manualPunchFrom(item.payload, actorId) };
  if (isItemOf(editPunchWrite, item))
    return nextVersion(item.local.before, editedFields(item.local.before, item.payload));
  if (isItemOf(voidPunchWrite, item))
    return nextVersion(item.local.before, { voided: true, reason: item.payload.reason });
  return null;
}

function nextVersion(before: Punch, changes: Partial<Punch>): PunchChange {
  return { before, after: { ...before, ...changes, version: before.version + 1 } };
}

function contentOf(
  item: OutboxItem<ManualPunchBody | VoidPunchBody, About>,
  { org, user }: AppConfig,
): string {
  const after = changeIn(item, user.id)?.after;
  return joinFacts(
    isolate(item.local.personName),
    after && punchKindLabel(after.kind),
    after && formatDateTime(after.at, org.timezone, 'medium'),
    isolate(item.payload.reason),
  );
}

function amend(draft: TimelineDraft, item: OutboxItem<ManualPunchBody | VoidPunchBody, About, Punch>): void {
  const after = changeIn(item, draft.config.user.id)?.after;
  if (after?.userId !== draft.userId) return;
  if (item.state === 'queued') draft.queued.add(after.id);
  const held = draft.punches.get(after.id);
  // The server's copy may hold this change already, or someone else's that will defeat it.
  if (held && (!('version' in item.payload) || isStale(held, item.payload))) return;
  draft.punches.set(after.id, item.state === 'sent' ? item.answer : after);
}

export const manualPunchWrite: Write<ManualPunchBody, About, Punch> = {
  op: 'manual-punch',
  icon: 'create-outline',
  path: () => '/punches',
  describe: (item, config) => ({ title: i18n._('Manual punch'), detail: contentOf(item, config) }),
  amendTimeline: amend,
};

export const editPunchWrite: Write<EditPunchBody, AboutPunch, Punch> = {
  op: 'edit-punch',
  icon: 'swap-horizontal',
  path: (_, { before }) => `/punches/${before.id}/edit`,
  describe: (item, config) => ({ title: i18n._('Edit punch'), detail: contentOf(item, config) }),
  amendTimeline: amend,
};

export const voidPunchWrite: Write<VoidPunchBody, AboutPunch, Punch> = {
  op: 'void-punch',
  icon: 'ban-outline',
  path: (_, { before }) => `/punches/${before.id}/void`,
  describe: (item, config) => ({ title: i18n._('Void punch'), detail: contentOf(item, config) }),
  amendTimeline: amend,
};

/** Names the punch as it stood when its form was opened, so that the server can refuse a stale change. */
export function basedOn({ version, kind, at }: Punch): Pick<VoidPunchBody, 'version' | 'seen'> {
  return { version, seen: { kind, at } };
}
