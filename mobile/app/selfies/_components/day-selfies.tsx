import { i18n } from '@lingui/core';
import type { IsoDate } from '@workforce/core/dates';
import type { Punch } from '@workforce/core/punch';
import { dateInZone } from '@workforce/core/zone';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoGap, StoredPhoto } from '@/components/photo/stored-photo';
import { Icon } from '@/components/ui/icon';
import { Card, Inline, Stack } from '@/components/ui/layout';
import { Caption, Heading } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import type { DaySlot } from '@/hooks/use-features';
import { formatTimeOn, joinFacts } from '@/utils/format';
import { monthPath, useSelfies } from '../use-selfies';
import { CloserLook } from './closer-look';
import { VerdictFacts } from './selfie-facts';

function SelfieLine({ punch, date }: { punch: Punch; date: IsoDate }): ReactElement {
  const { org } = useConfig();
  const { selfies } = useSelfies(monthPath(dateInZone(Date.parse(punch.at), org.timezone), punch.userId));
  const [open, setOpen] = useState(false);
  // Not found while the punch is still queued, or the list was never downloaded.
  const selfie = selfies.find(({ punchId }) => punchId === punch.id);
  const line = (
    <Inline gap="md">
      {punch.selfieFileId ? (
        <StoredPhoto id={punch.selfieFileId} label={i18n._('Selfie')} style={styles.photo} />
      ) : (
        <PhotoGap icon="close-circle-outline" label={i18n._('No selfie')} style={styles.photo} />
      )}
      <Stack gap="none" grow>
        <Caption>{joinFacts(i18n._('Clock-in'), formatTimeOn(date, punch.at, org.timezone))}</Caption>
        {selfie && <VerdictFacts selfie={selfie} />}
      </Stack>
      {selfie && <Icon name="chevron-forward" size={18} colour={colours.muted} />}
    </Inline>
  );
  if (!selfie) return line;
  return (
    <>
      <Touchable onPress={() => setOpen(true)}>{line}</Touchable>
      {open && <CloserLook selfie={selfie} onClose={() => setOpen(false)} />}
    </>
  );
}

/** On the day detail: each clock-in's selfie, and the verdict on it. */
export function DaySelfies({ day }: DaySlot): ReactElement | null {
  const punches = day.punches.filter(
    ({ selfieFileId, flags }) => selfieFileId || flags.includes('selfie_missing'),
  );
  if (punches.length === 0) return null;
  return (
    <Card>
      <Heading>{i18n._('Selfies')}</Heading>
      {punches.map((punch) => (
        <SelfieLine key={punch.id} punch={punch} date={day.date} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 60, height: 75 } });
