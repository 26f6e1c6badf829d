import BottomSheet from '@gorhom/bottom-sheet';
import { i18n } from '@lingui/core';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radii, space } from '@/constants/theme';
import { Overlay } from '@/device/overlay';
import { usePhoneState } from '@/store';
import { Button, IconButton } from './button';
import { Inline, Stack } from './layout';
import { Text } from './text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The library's sheet is clear and fills the window, and ours lies at its foot. Sized by the library, a tall sheet
 * ends up off the screen when the keyboard opens.
 */
const WHOLE_HEIGHT = ['100%'];

const CoverContext = createContext<((covered: boolean) => void) | null>(null);

/** While something is open over the sheet that holds it, a screen reader passes that sheet by. */
export function useCoverSheet(isOpen: boolean): void {
  const setCovered = use(CoverContext);
  useEffect(() => {
    if (!isOpen) return;
    setCovered?.(true);
    return () => setCovered?.(false);
  }, [isOpen, setCovered]);
}

/** Open while it is rendered. Each opening therefore starts with fresh state. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const locked = usePhoneState(({ signIn }) => signIn.locked);
  const [covered, setCovered] = useState(false);
  useCoverSheet(true);
  return (
    <Overlay label={title} visible={!locked} covered={covered} onClose={onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top}
          snapPoints={WHOLE_HEIGHT}
          enableDynamicSizing={false}
          handleComponent={null}
          backgroundComponent={null}
          // Its spare height would let a browser scroll the sheet off the window's foot.
          overDragResistanceFactor={0}
          enableContentPanningGesture={false}
        >
          <Pressable accessible={false} tabIndex={-1} style={styles.above} onPress={onClose} />
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.surface}>
            <Stack style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
              <Inline>
                <Text role="heading" size="title" weight="bold" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon="close" variant="secondary" label={i18n._('Close')} onPress={onClose} />
              </Inline>
              <CoverContext value={setCovered}>{children}</CoverContext>
            </Stack>
          </ScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

interface ConfirmProps extends Omit<SheetProps, 'children'> {
  detail: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ detail, confirmLabel, onConfirm, ...sheet }: ConfirmProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <Text colour={colours.body}>{detail}</Text>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={i18n._('Go back')} onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colours.scrim },
  above: { flexGrow: 1, minHeight: space.lg },
  surface: {
    flexGrow: 0,
    backgroundColor: colours.card,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  content: { padding: space.gutter },
});
