import type * as MapboxLibrary from '@rnmapbox/maps';
import { boundsOf } from '@workforce/core/plot';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAP_HEIGHT, MarkerPin, PIN_SIZE } from '@/components/map/marker-pin';
import type { TiledMapProps } from './map-types';

type Mapbox = typeof MapboxLibrary;

const PIN_FOOT = { x: 0.5, y: 1 };

// Mapbox's padding is by compass side, whatever the language.
const ROOM_FOR_PINS = {
  /* eslint-disable no-restricted-syntax */
  paddingLeft: PIN_SIZE.width / 2,
  paddingRight: PIN_SIZE.width / 2,
  /* eslint-enable no-restricted-syntax */
  paddingTop: PIN_SIZE.height,
  paddingBottom: PIN_SIZE.height,
};

let startedWith: string | null = null;

async function startMapbox(token: string): Promise<Mapbox> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Without a token, none of its code may run.
  const mapbox = require('@rnmapbox/maps') as Mapbox;
  if (token === startedWith) return mapbox;
  // On Android, turning telemetry off builds a map view, which needs the token first and is never destroyed.
  await mapbox.setAccessToken(token);
  mapbox.setTelemetryEnabled(false);
  startedWith = token;
  return mapbox;
}

export function TiledMap({ token, markers, onPress, fallback }: TiledMapProps): ReactElement {
  const [mapbox, setMapbox] = useState<Mapbox | null>(null);
  // Framed once, so that a marker's update does not undo the user's panning.
  const [{ north, south, east, west }] = useState(() => boundsOf(markers));
  const hasLoaded = useRef(false);
  useEffect(() => {
    startMapbox(token).then(setMapbox, () => setMapbox(null));
  }, [token]);
  if (!mapbox) return fallback;
  const { MapView, Camera, MarkerView } = mapbox;
  return (
    <MapView
      style={styles.map}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingMap={() => (hasLoaded.current = true)}
      // One missing tile of a loaded map reports an error too.
      onMapLoadingError={() => hasLoaded.current || setMapbox(null)}
    >
      <Camera
        defaultSettings={{ bounds: { ne: [east, north], sw: [west, south] }, padding: ROOM_FOR_PINS }}
      />
      {markers.map((marker) => (
        <MarkerView key={marker.id} coordinate={[marker.lng, marker.lat]} anchor={PIN_FOOT} allowOverlap>
          <MarkerPin marker={marker} onPress={onPress} />
        </MarkerView>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
