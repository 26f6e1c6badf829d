import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii } from '@/constants/theme';
import { TiledMap } from '@/device/map';
import { useConfig } from '@/hooks/auth/use-account';
import type { MarkersProps } from './marker-pin';
import { PlainGround } from './plain-ground';

export type { MapMarker } from './marker-pin';

/** Markers on Mapbox's streets where the organisation has a token, else on a plain ground. */
export function MarkerMap(props: MarkersProps): ReactElement {
  const token = useConfig().org.mapboxToken;
  const plain = <PlainGround {...props} />;
  return (
    <View style={styles.frame}>
      {token && props.markers.length > 0 ? (
        <TiledMap key={token} {...props} token={token} fallback={plain} />
      ) : (
        plain
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, borderWidth: 1, borderColor: colours.border, overflow: 'hidden' },
});
