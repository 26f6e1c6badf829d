import { i18n } from '@lingui/core';
import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radii, space, TOUCH_SIZE } from '@/constants/theme';
import type { ReadStatus } from '@/hooks/api/reads';
import { useNavigator } from '@/hooks/use-routes';
import { IconButton } from './button';
import { Inline, Stack } from './layout';
import { Freshness, ReadPlaceholder } from './states';
import { Text } from './text';

/** A browser's keyboard can scroll a page that holds no control only if the page takes the focus. */
const KEYBOARD_STOP = Platform.select<0>({ web: 0 });

export interface ScreenProps {
  title: string;
  /** Shows a back button. Every screen but the five tabs has one. */
  back?: boolean;
  /** Beside the title. */
  action?: ReactNode;
  /** On the navy top, under the title: a hero, a switch or a stepper. */
  top?: ReactNode;
  /** Pinned above the tab bar. */
  footer?: ReactNode;
  /** Adds pull-to-refresh, the data's age, and what to show while there is no data. */
  read?: ReadStatus;
  children?: ReactNode;
}

export function ScreenTop({ title, back, action, top }: ScreenProps): ReactElement {
  const navigator = useNavigator();
  return (
    <View style={[styles.navy, styles.overlapped]}>
      <Stack style={styles.top}>
        <Inline wrap>
          <Inline gap="md" style={styles.titleRow}>
            {back && <IconButton icon="arrow-back" label={i18n._('Back')} onPress={navigator.goBack} />}
            <Text role="heading" size="title" weight="bold" colour={colours.onDark} style={styles.title}>
              {title}
            </Text>
          </Inline>
          {action}
        </Inline>
        {top}
      </Stack>
      <View style={styles.sheetEdge} />
    </View>
  );
}

export function ScreenFrame({ footer, children }: Pick<ScreenProps, 'footer' | 'children'>): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <View style={[styles.navy, { height: top }]} />
      {children}
      {footer && (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      )}
    </View>
  );
}

export function ScreenEnd({ read }: Pick<ScreenProps, 'read'>): ReactElement | undefined {
  return (
    read && (
      <>
        <ReadPlaceholder read={read} />
        <Freshness read={read} />
      </>
    )
  );
}

export const pullToRefresh = (read?: ReadStatus): ReactElement<RefreshControlProps> | undefined =>
  read && <RefreshControl refreshing={false} onRefresh={read.retry} />;

/** A navy top with a light sheet rising over it. The top scrolls away too, which leaves room for large text. */
export function Screen(props: ScreenProps): ReactElement {
  const { read, footer, children } = props;
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        tabIndex={KEYBOARD_STOP}
        keyboardShouldPersistTaps="handled"
        refreshControl={pullToRefresh(read)}
      >
        <ScreenTop {...props} />
        <Stack style={sheetStyles.content}>
          {children}
          <ScreenEnd read={read} />
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

export const sheetStyles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  navy: { backgroundColor: colours.navy },
  overlapped: { marginBottom: space.gutter - radii.sheet },
  top: { padding: space.gutter, paddingBottom: space.md },
  titleRow: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_SIZE },
  title: { flexShrink: 1 },
  sheetEdge: {
    height: radii.sheet,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colours.page,
  },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
