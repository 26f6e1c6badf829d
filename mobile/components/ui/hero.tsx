import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, space } from '@/constants/theme';
import { Inline, Stack } from './layout';
import { Pill, type PillProps } from './pill';
import { Caption, Text } from './text';

interface Props {
  above: string;
  figure: string;
  below: string;
  pill: PillProps;
  children?: ReactNode;
}

export function Hero({ above, figure, below, pill, children }: Props): ReactElement {
  return (
    <Stack style={styles.hero}>
      <View style={styles.disc} />
      <Stack gap="none">
        <Caption colour={colours.mutedOnDark}>{above}</Caption>
        <Inline gap="xs" spread wrap>
          <Text size="hero" weight="bold" colour={colours.onDark}>
            {figure}
          </Text>
          <Pill {...pill} />
        </Inline>
        <Caption colour={colours.mutedOnDark}>{below}</Caption>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: space.gutter,
    borderRadius: radii.hero,
    backgroundColor: colours.hero,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    top: -84,
    end: -56,
    width: 170,
    height: 170,
    borderRadius: radii.full,
    backgroundColor: colours.action,
  },
});
