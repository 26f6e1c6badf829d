import type { ReactElement } from 'react';
import type { MarkersProps } from '@/components/map/marker-pin';

export interface TiledMapProps extends MarkersProps {
  token: string;
  /** Shown until Mapbox has started, and for good if it cannot. */
  fallback: ReactElement;
}
