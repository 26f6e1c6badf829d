import { i18n } from '@lingui/core';
import type { RefusalTexts } from '@/utils/problem-text';

export const punchRefusals = {
  future_time: () => i18n._('That time has not come yet.'),
  duplicate_punch: () => i18n._('This person already has that punch.'),
  stale_version: () => i18n._('Someone else changed this punch first. Nothing was overwritten.'),
  punch_locked: () => i18n._('This punch can no longer be changed.'),
} satisfies RefusalTexts;
