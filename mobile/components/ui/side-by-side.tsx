import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';

/** Fields or buttons in equal columns. Large text stacks them. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  const inColumns = !useLargeText();
  return (
    <View style={[styles.group, inColumns && styles.row]}>
      {Children.map(children, (child) => child && <View style={inColumns && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
