import { i18n } from '@lingui/core';
import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@workforce/core/dates';
import type { InlinePhoto, PhotoSize } from '@workforce/core/media';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { colours, radii, tones } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import type { Account } from '@/offline/account';
import { type Photo, photoUri } from '@/offline/photos';

interface FrameProps {
  /** What a screen reader says. */
  label: string;
  /** Must give it a size. */
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
}

/** A photo that is already in memory. It is written to no cache, so none outlives a sign-out. */
export function PhotoView({
  photo,
  label,
  style,
  fit = 'cover',
}: FrameProps & { photo: Photo }): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri: photoUri(photo) }}
        recyclingKey={photo.id}
        cachePolicy="none"
        contentFit={fit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** Stands where a photo would. Without an icon it shows that one is on its way. */
export function PhotoGap({ icon, label, style }: FrameProps & { icon?: IconName }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      {icon ? (
        <Icon name={icon} size={24} colour={colours.muted} />
      ) : (
        <ActivityIndicator aria-hidden color={colours.muted} />
      )}
    </View>
  );
}

/** Null when the server will not give it. Throws when it could not be asked; the next pulse then tries again. */
async function findPhoto({ photos, client }: Account, id: string, size: PhotoSize): Promise<Photo | null> {
  const held = await photos.find(id);
  if (held) return held;
  const reply = await client.get<InlinePhoto>(`/media/${id}/inline?size=${size}`);
  if (reply.outcome === 'failed') throw new Error(reply.failure);
  return reply.outcome === 'ok' ? reply.body : null;
}

/** A photo by its id: from a draft or the outbox while it is there, else from the server. */
export function StoredPhoto({
  id,
  size = 'thumbnail',
  ...frame
}: FrameProps & { id: string; size?: PhotoSize }): ReactElement {
  const account = useAccount();
  const { data, isPending, isError } = useQuery({
    queryKey: ['photo', id, size],
    queryFn: () => findPhoto(account, id, size),
    staleTime: (query) => (query.state.data ? Infinity : 0),
    gcTime: MINUTE_MS,
  });
  if (data) return <PhotoView {...frame} photo={data} />;
  if (isPending) return <PhotoGap {...frame} />;
  return isError ? (
    <PhotoGap {...frame} icon="cloud-offline-outline" label={i18n._('Connect to see this photo')} />
  ) : (
    <PhotoGap {...frame} icon="eye-off-outline" label={i18n._('This photo is not available')} />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: tones.neutral.fill,
  },
});
