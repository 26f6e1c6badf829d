import { i18n } from '@lingui/core';
import { plotPoints } from '@workforce/core/plot';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/text';
import { colours, space, tones } from '@/constants/theme';
import { MAP_HEIGHT, MarkerPin, type MarkersProps, PIN_SIZE } from './marker-pin';

const GROUND_HEIGHT = MAP_HEIGHT - 2 * space.sm;

/** The markers to scale, with north up and no streets. */
export function PlainGround({ markers, onPress }: MarkersProps): ReactElement {
  const [width, setWidth] = useState(GROUND_HEIGHT);
  const plotted = plotPoints(markers, { width, height: GROUND_HEIGHT }, PIN_SIZE);
  const height = Math.max(GROUND_HEIGHT, ...plotted.map(({ y }) => y + PIN_SIZE.height));
  return (
    <View style={styles.margin}>
      <View
        style={[styles.ground, { height }]}
        // A hidden screen reports a width of 0.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {plotted.map(({ item, x, y }) => (
          // A transform, unlike an offset, is not mirrored in Arabic: east stays east.
          <View key={item.id} style={[styles.placed, { top: y, transform: [{ translateX: x }] }]}>
            <MarkerPin marker={item} onPress={onPress} />
          </View>
        ))}
      </View>
      <Caption centred colour={tones.neutral.text}>
        {i18n._('No street map here. North is up.')}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { padding: space.sm, backgroundColor: colours.tint },
  ground: { alignItems: 'center' },
  placed: { position: 'absolute' },
});
