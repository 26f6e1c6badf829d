import type { Selfie } from '@workforce/core/selfies';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, radii, space } from '@/constants/theme';
import { isolate } from '@/utils/format';
import { PhotoPair } from './photo-pair';
import { SelfieFacts } from './selfie-facts';

interface Props {
  selfies: readonly Selfie[];
  columns: number;
  picked: ReadonlySet<string>;
  onToggle: (punchId: string) => void;
}

export function GridRow({ selfies, columns, picked, onToggle }: Props): ReactElement {
  return (
    <Inline style={styles.row}>
      {selfies.map((selfie) => {
        const checked = picked.has(selfie.punchId);
        return (
          <View key={selfie.punchId} style={styles.grow}>
            <Touchable
              role="checkbox"
              aria-checked={checked}
              onPress={() => onToggle(selfie.punchId)}
              style={[styles.cell, checked && styles.checked]}
            >
              <Inline gap="xs">
                <Text weight="semibold" style={styles.grow}>
                  {isolate(selfie.person.name)}
                </Text>
                <Icon
                  name={checked ? 'checkbox' : 'square-outline'}
                  size={22}
                  colour={checked ? colours.hero : colours.muted}
                />
              </Inline>
              <PhotoPair bare selfie={selfie} />
              <SelfieFacts brief selfie={selfie} />
            </Touchable>
          </View>
        );
      })}
      {selfies.length < columns && <View style={styles.grow} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  grow: { flex: 1 },
  cell: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  checked: { borderColor: colours.hero, backgroundColor: colours.tint },
});
