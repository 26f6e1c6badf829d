import type { ReactElement } from 'react';
import type { TiledMapProps } from './map-types';

/** The preview has no tiles: Mapbox's browser library is proprietary and needs an account. */
export const TiledMap = ({ fallback }: TiledMapProps): ReactElement => fallback;
