import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, type Tone } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';
import { Icon, IconDisc, type IconName } from './icon';
import { Card, Inline, Stack } from './layout';
import { Pill, type PillProps } from './pill';
import { Caption, Text } from './text';
import { Touchable } from './touchable';

const DISC = 42;

export interface RowProps {
  title: string;
  detail?: string;
  /** A small line above the title. */
  overline?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  pill?: PillProps | null;
  /** Marks under the text, such as flags. */
  tags?: readonly PillProps[];
  trailing?: ReactNode;
  /** Keeps the disc and the pill beside the title, however much stands under it. */
  topAligned?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

/** The one shape for every punch, request, person and setting in a list. */
export function Row({
  title,
  detail,
  overline,
  icon,
  tone,
  leading,
  pill,
  tags = [],
  trailing,
  topAligned,
  onPress,
  children,
}: RowProps): ReactElement {
  // Large text needs the row's whole width, so the disc goes and the pill moves under the text.
  const isLarge = useLargeText();
  const marks = isLarge && pill ? [pill, ...tags] : tags;
  const content = (
    <Inline gap="md" style={topAligned && styles.topAligned}>
      {leading ?? (icon && !isLarge && <IconDisc name={icon} tone={tone} size={DISC} />)}
      <Stack gap="xs" grow>
        <View style={topAligned && styles.besideDisc}>
          {!!overline && <Caption>{overline}</Caption>}
          <Text weight="semibold">{title}</Text>
          {!!detail && <Caption>{detail}</Caption>}
        </View>
        {marks.length > 0 && (
          <Inline gap="xs" wrap>
            {marks.map((mark, index) => (
              <Pill key={index} {...mark} />
            ))}
          </Inline>
        )}
        {children}
      </Stack>
      {pill && !isLarge && (
        <View style={[styles.pill, topAligned && styles.besideDisc]}>
          <Pill {...pill} />
        </View>
      )}
      {trailing ?? (onPress && !pill && <Icon name="chevron-forward" size={18} colour={colours.muted} />)}
    </Inline>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

export function CardRow(props: RowProps): ReactElement {
  return (
    <Card>
      <Row {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '40%' },
  topAligned: { alignItems: 'flex-start' },
  besideDisc: { minHeight: DISC, justifyContent: 'center' },
});
