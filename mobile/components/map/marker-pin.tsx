import type { Point } from '@workforce/core/geofence';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, radii, space, type Tone, tones } from '@/constants/theme';

export interface MapMarker extends Point {
  id: string;
  label: string;
  statusLabel: string;
  tone: Tone;
}

export interface MarkersProps {
  markers: readonly MapMarker[];
  onPress?: (id: string) => void;
}

export const MAP_HEIGHT = 320;
export const PIN_SIZE = { width: 128, height: 60 } as const;

const PIN_TEXT = {
  size: 'caption',
  colour: colours.onDark,
  centred: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

/** A label in the status's colour, over a dot on the place. */
export function MarkerPin({
  marker,
  onPress,
}: Pick<MarkersProps, 'onPress'> & { marker: MapMarker }): ReactElement {
  const { id, label, statusLabel, tone } = marker;
  const spoken = `${label} · ${statusLabel}`;
  const fill = { backgroundColor: tones[tone].text };
  const content = (
    <>
      <View style={[styles.flag, fill]}>
        <Text {...PIN_TEXT} weight="bold">
          {label}
        </Text>
        <Text {...PIN_TEXT}>{statusLabel}</Text>
      </View>
      <View style={[styles.dot, fill]} />
    </>
  );
  return onPress ? (
    <Touchable label={spoken} onPress={() => onPress(id)} style={styles.pin}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={spoken} style={styles.pin}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...PIN_SIZE, alignItems: 'center', justifyContent: 'flex-end' },
  flag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.field,
  },
  dot: { width: 12, height: 12, borderRadius: radii.full, borderWidth: 2, borderColor: colours.card },
});
