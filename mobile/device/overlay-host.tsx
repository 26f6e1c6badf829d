import { type ReactElement, type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { OverlayHostContext, type OverlayProps, type PlaceOverlay } from './overlay';

function Layer({ isOnTop, visible, onClose, children }: OverlayProps & { isOnTop: boolean }): ReactElement {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOnTop) return;
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [isOnTop]);
  return (
    <View
      collapsable={false}
      aria-hidden={!isOnTop}
      onAccessibilityEscape={onClose}
      style={visible ? StyleSheet.absoluteFill : styles.hidden}
    >
      {children}
    </View>
  );
}

/**
 * Stacks overlays in the app's own window. Native modals will not do: when iOS closes one that has another or the
 * camera above it, it removes only the upper, and the empty lower one takes every touch from then on.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, OverlayProps>>(new Map());
  const place = useCallback<PlaceOverlay>((id, overlay) => {
    setOverlays((placed) => {
      const next = new Map(placed);
      if (overlay) next.set(id, overlay);
      else next.delete(id);
      return next;
    });
  }, []);
  const top = [...overlays.values()].filter(({ visible }) => visible).at(-1);
  return (
    <OverlayHostContext value={place}>
      <View style={styles.fill}>
        <View collapsable={false} aria-hidden={!!top} style={styles.fill}>
          {children}
        </View>
        {[...overlays].map(([id, overlay]) => (
          <Layer key={id} {...overlay} isOnTop={overlay === top} />
        ))}
      </View>
    </OverlayHostContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
