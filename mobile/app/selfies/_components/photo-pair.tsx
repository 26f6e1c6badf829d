import { i18n } from '@lingui/core';
import type { PhotoSize } from '@workforce/core/media';
import type { Selfie } from '@workforce/core/selfies';
import { dateInZone } from '@workforce/core/zone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoGap, StoredPhoto } from '@/components/photo/stored-photo';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDate } from '@/utils/format';

interface Props {
  selfie: Selfie;
  size?: PhotoSize;
  /** Without captions, for the grid. */
  bare?: boolean;
}

/** A selfie beside the same person's last accepted one. */
export function PhotoPair({ selfie: { fileId, reference }, size, bare }: Props): ReactElement {
  const { org } = useConfig();
  const halves = [
    {
      id: fileId,
      icon: 'close-circle-outline',
      label: fileId ? i18n._('This clock-in') : i18n._('No selfie'),
    },
    {
      id: reference?.fileId,
      icon: 'person-outline',
      label: reference
        ? i18n._('Last accepted, {date}', {
            date: formatDate(dateInZone(Date.parse(reference.at), org.timezone), 'short'),
          })
        : i18n._('None accepted yet'),
    },
  ] as const;
  return (
    <Inline gap={bare ? 'xs' : 'sm'} style={styles.pair}>
      {halves.map(({ id, icon, label }) => (
        <Stack key={icon} gap="xs" grow>
          {id ? (
            <StoredPhoto id={id} size={size} label={label} style={styles.photo} />
          ) : (
            <PhotoGap icon={icon} label={label} style={styles.photo} />
          )}
          {!bare && <Caption centred>{label}</Caption>}
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  photo: { width: '100%', aspectRatio: 4 / 5 },
});
