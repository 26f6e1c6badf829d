import { i18n } from '@lingui/core';
import { Skeleton, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { PhotoSize } from '@workforce/core/media';
import type { ReactNode } from 'react';
import { call } from '../api/client';

const HEIGHTS: Record<PhotoSize, number> = { full: 280, thumbnail: 64 };

/** An `img` cannot send the access token, so the bytes are fetched first. */
export function Photo({
  id,
  label,
  size = 'full',
}: {
  id: string;
  label: string;
  size?: PhotoSize;
}): ReactNode {
  const height = HEIGHTS[size];
  const { data, error } = useQuery({
    queryKey: ['photo', id, size],
    staleTime: 'static',
    queryFn: async () => (await call('GET', `/media/${id}?size=${size}`)).blob(),
  });
  if (error) return <Text size="sm">{i18n._('The photo cannot be shown.')}</Text>;
  if (!data) return <Skeleton h={height} w={height * 0.75} />;
  const show = (image: HTMLImageElement): (() => void) => {
    const address = URL.createObjectURL(data);
    image.src = address;
    return () => URL.revokeObjectURL(address);
  };
  return <img ref={show} alt={label} height={height} className="photo" />;
}
