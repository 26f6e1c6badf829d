import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space, type Tone } from '@/constants/theme';
import { IconDisc, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Caption, Text } from './text';

export interface TimelineEvent {
  key: string;
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  /** Someone's own words: a reason or a comment. */
  quote?: string | null;
}

/** Dots on a rail, for approval chains and audit trails. */
export function Timeline({ events }: { events: readonly TimelineEvent[] }): ReactElement {
  return (
    <View>
      {events.map(({ key, icon, tone, title, detail, quote }, index) => {
        const isLast = index === events.length - 1;
        return (
          <Inline key={key} accessible gap="md" style={styles.event}>
            <View style={styles.marker}>
              <IconDisc name={icon} tone={tone} size={34} />
              {!isLast && <View style={styles.rail} />}
            </View>
            <Stack gap="none" grow style={!isLast && styles.spaced}>
              <Text weight="semibold">{title}</Text>
              {!!detail && <Caption>{detail}</Caption>}
              {!!quote && <Text colour={colours.body}>{quote}</Text>}
            </Stack>
          </Inline>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { alignItems: 'stretch' },
  marker: { alignItems: 'center' },
  rail: { flex: 1, width: 2, backgroundColor: colours.border },
  spaced: { paddingBottom: space.gutter },
});
