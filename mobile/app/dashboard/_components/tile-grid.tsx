import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/ui/icon';
import { Card } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, radii, space, tones } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { useFeatures } from '@/hooks/use-features';
import { useLargeText } from '@/hooks/use-large-text';
import { useNavigator } from '@/hooks/use-routes';
import { usePhoneState } from '@/store';
import { formatNumber, joinFacts } from '@/utils/format';

export function TileGrid(): ReactElement {
  const config = useConfig();
  const navigator = useNavigator();
  const counts = usePhoneState(({ sync }) => sync.counts);
  const width = useLargeText() ? '50%' : '25%';
  const tiles = useFeatures()
    .flatMap((feature) => feature.tiles ?? [])
    .filter(({ isShown }) => isShown?.(config, counts) ?? true);
  return (
    <Card gap="none" style={styles.grid}>
      {tiles.map(({ icon, label, open, count }) => {
        const waiting = count && counts[count] ? formatNumber(counts[count]) : null;
        return (
          <Touchable
            key={icon}
            label={joinFacts(label(), waiting)}
            onPress={() => open(navigator)}
            style={[styles.tile, { width }]}
          >
            <View>
              <IconDisc name={icon} size={48} />
              {waiting && (
                <Caption
                  weight="bold"
                  colour={colours.onDark}
                  centred
                  maxFontSizeMultiplier={1.3}
                  style={styles.badge}
                >
                  {waiting}
                </Caption>
              )}
            </View>
            <Caption weight="semibold" colour={colours.body} centred>
              {label()}
            </Caption>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  tile: { alignItems: 'center', justifyContent: 'flex-start', gap: space.xs, paddingVertical: space.sm },
  badge: {
    position: 'absolute',
    top: -4,
    end: -6,
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: tones.bad.text,
  },
});
