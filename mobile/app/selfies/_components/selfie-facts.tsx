import { i18n } from '@lingui/core';
import type { Selfie } from '@workforce/core/selfies';
import type { ReactElement } from 'react';
import { flagTag, queuedLook } from '@/components/attendance/looks';
import { Inline, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Caption, Text } from '@/components/ui/text';
import { colours, tones } from '@/constants/theme';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { formatDateTime, formatDistance, formatTimeOn, isolate, joinFacts } from '@/utils/format';
import type { ShownSelfie } from '../use-selfies';

/** When and where the punch was taken, and what was flagged on it. */
export function SelfieFacts({ selfie, brief }: { selfie: Selfie; brief?: boolean }): ReactElement {
  const { org, sites } = useConfig();
  const today = useToday();
  const site = sites.find(({ id }) => id === selfie.siteId);
  const distance = !brief && selfie.distanceM !== null && formatDistance(selfie.distanceM);
  const flags = selfie.flags.filter((flag) => flag !== 'selfie_disputed');
  return (
    <Stack gap="xs">
      <Caption colour={colours.mutedOnTint}>
        {joinFacts(
          formatTimeOn(today, selfie.at, org.timezone),
          site && isolate(site.name),
          distance && i18n._('{distance} away', { distance }),
        )}
      </Caption>
      {flags.length > 0 && (
        <Inline gap="xs" wrap>
          {flags.map((flag) => (
            <Pill key={flag} {...flagTag(flag)} />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

/** The verdict, with who gave it and when. */
export function VerdictFacts({ selfie: { review, queued } }: { selfie: ShownSelfie }): ReactElement {
  const { org } = useConfig();
  if (!review) return <Text colour={colours.muted}>{i18n._('Waiting for review')}</Text>;
  const isAccepted = review.verdict === 'accepted';
  return (
    <Stack gap="none">
      <Inline wrap>
        <Text weight="semibold" colour={tones[isAccepted ? 'good' : 'bad'].text}>
          {isAccepted ? i18n._('Selfie accepted') : i18n._('Disputed. Hours are unchanged.')}
        </Text>
        {queued && <Pill {...queuedLook()} />}
      </Inline>
      {!!review.reason && <Text colour={colours.body}>{isolate(review.reason)}</Text>}
      <Caption>{joinFacts(isolate(review.reviewer.name), formatDateTime(review.at, org.timezone))}</Caption>
    </Stack>
  );
}
