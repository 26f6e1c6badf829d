import { i18n } from '@lingui/core';
import type { Punch } from '@workforce/core/punch';
import { dateInZone } from '@workforce/core/zone';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { StoredPhoto } from '@/components/photo/stored-photo';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { colours } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { monthPath, useSelfies } from '../use-selfies';
import { CloserLook } from './closer-look';
import { VerdictFacts } from './selfie-facts';

function SelfieLine({ punch }: { punch: Punch }): ReactElement {
  const { org } = useConfig();
  const { selfies } = useSelfies(monthPath(dateInZone(Date.parse(punch.at), org.timezone), punch.userId));
  const [open, setOpen] = useState(false);
  // Not found while the punch is still queued, or the list was never downloaded.
  const selfie = selfies.find(({ punchId }) => punchId === punch.id);
  const photo = punch.selfieFileId && (
    <StoredPhoto id={punch.selfieFileId} label={i18n._('Selfie')} style={styles.photo} />
  );
  if (!selfie) return <>{photo}</>;
  return (
    <>
      <Touchable onPress={() => setOpen(true)}>
        <Inline gap="md">
          {photo}
          <Stack grow>
            <VerdictFacts selfie={selfie} />
          </Stack>
          <Icon name="chevron-forward" size={16} colour={colours.muted} />
        </Inline>
      </Touchable>
      {open && <CloserLook selfie={selfie} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Under a punch of the day detail: its selfie and the verdict on it. */
export function PunchSelfie({ punch }: { punch: Punch }): ReactElement | null {
  return punch.selfieFileId || punch.flags.includes('selfie_missing') ? <SelfieLine punch={punch} /> : null;
}

const styles = StyleSheet.create({ photo: { width: 48, height: 60 } });
