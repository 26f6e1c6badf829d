import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './layout';
import { Caption, Text } from './text';

export interface Figure {
  label: string;
  value: string;
  colour?: string;
}

export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <Inline wrap style={styles.figures}>
      {figures.map(({ label, value, colour }) => (
        <View key={label} accessible style={styles.figure}>
          <Caption centred>{label}</Caption>
          <Text size="lead" weight="bold" colour={colour} centred>
            {value}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

/** A label and its value on one line. */
export function Fact({ label, value, strong }: Figure & { strong?: boolean }): ReactElement {
  const weight = strong ? 'bold' : 'regular';
  return (
    <Inline accessible wrap style={styles.fact}>
      <Text weight={weight}>{label}</Text>
      <Text weight={weight} style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, maxWidth: '100%' },
  fact: { rowGap: 0 },
  value: { marginStart: 'auto' },
});
