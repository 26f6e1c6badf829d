import { i18n } from '@lingui/core';
import { verdictApplies, type VerdictBody, type VerdictReply } from '@workforce/core/selfies';
import type { Write } from '@/hooks/api/writes';
import { formatNumber, isolate, joinFacts } from '@/utils/format';

const NAMES_SHOWN = 3;

export const verdictWrite: Write<VerdictBody, { names: string[] }, VerdictReply> = {
  op: 'selfie-verdict',
  icon: 'camera-outline',
  path: () => '/selfies/verdicts',

  describe({ payload, local: { names } }) {
    const more = names.length - NAMES_SHOWN;
    return {
      title: payload.verdict === 'accepted' ? i18n._('Accept selfies') : i18n._('Dispute selfie'),
      detail: joinFacts(
        ...names.slice(0, NAMES_SHOWN).map(isolate),
        more > 0 && i18n._('Others: {count}', { count: formatNumber(more) }),
        payload.reason && isolate(payload.reason),
      ),
    };
  },

  amendTimeline({ punches }, item) {
    for (const id of item.state === 'sent' ? item.answer.decided : item.payload.punchIds) {
      const punch = punches.get(id);
      const standing = punch?.flags.includes('selfie_disputed') ? 'disputed' : null;
      if (!punch || !verdictApplies(standing, item.payload)) continue;
      const flags = punch.flags.filter((flag) => flag !== 'selfie_disputed');
      punches.set(id, {
        ...punch,
        flags: item.payload.verdict === 'disputed' ? [...flags, 'selfie_disputed'] : flags,
      });
    }
  },
};
