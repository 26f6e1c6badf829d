import { i18n } from '@lingui/core';
import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/images/mark.png';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colours, radii, space } from '@/constants/theme';

interface Props {
  title: string;
  detail: string;
  /** In the navy field's top corner. */
  corner?: ReactNode;
  children: ReactNode;
}

/** A navy field above a white card: every screen that stands before the app itself. */
export function EntryCard({ title, detail, corner, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ marginTop: insets.top }}
      contentContainerStyle={styles.page}
    >
      <Inline style={styles.corner}>{corner}</Inline>
      <Stack gap="xs" style={styles.field}>
        <Image source={mark} aria-hidden style={styles.mark} />
        <Text size="display" weight="bold" colour={colours.onDark} centred>
          {i18n._('Workforce Attendance')}
        </Text>
        <Text colour={colours.mutedOnDark} centred>
          {i18n._('Every punch counts, with or without signal.')}
        </Text>
      </Stack>
      <Stack gap="gutter" style={[styles.card, { paddingBottom: insets.bottom + space.xl }]}>
        <View>
          <Text role="heading" size="title" weight="bold">
            {title}
          </Text>
          <Text colour={colours.muted}>{detail}</Text>
        </View>
        {children}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  corner: { justifyContent: 'flex-end', padding: space.gutter },
  field: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  mark: { width: 96, height: 96 },
  card: {
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    borderTopStartRadius: radii.signIn,
    borderTopEndRadius: radii.signIn,
    backgroundColor: colours.card,
  },
});
