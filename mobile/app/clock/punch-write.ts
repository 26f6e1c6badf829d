import { i18n } from '@lingui/core';
import { placeAmongSites } from '@workforce/core/geofence';
import { newPunch, type OwnPunchBody, type Punch } from '@workforce/core/punch';
import type { Write } from '@/hooks/api/writes';
import { formatDateTime, isolate, joinFacts } from '@/utils/format';

export const punchWrite: Write<OwnPunchBody, null, Punch> = {
  op: 'punch',
  icon: 'time-outline',
  path: () => '/punches',

  describe({ payload }, { org, sites }) {
    const { siteId } = placeAmongSites(payload, sites);
    const site = sites.find(({ id }) => id === siteId);
    return {
      title: payload.kind === 'in' ? i18n._('Clock-in') : i18n._('Clock-out'),
      detail: joinFacts(formatDateTime(payload.at, org.timezone, 'medium'), site && isolate(site.name)),
    };
  },

  amendTimeline({ userId, config, punches, queued }, item) {
    if (userId !== config.user.id || punches.has(item.id)) return;
    const { id, kind, at, projectId = null, selfieFileId = null } = item.payload;
    const fields = {
      id,
      userId,
      kind,
      at,
      projectId,
      selfieFileId,
      ...placeAmongSites(item.payload, config.sites),
    };
    punches.set(id, item.state === 'sent' ? item.answer : newPunch({ ...fields, source: 'self' }));
    if (item.state === 'queued') queued.add(id);
  },
};
