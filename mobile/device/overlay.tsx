import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use, useId, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';

export interface OverlayProps {
  label: string;
  visible: boolean;
  /** Something is open above it. The host can tell for itself. */
  covered?: boolean;
  /** For the back button, and a screen reader's escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Draws an overlay in the host, or removes it. */
export type PlaceOverlay = (id: string, overlay: OverlayProps | null) => void;

export const OverlayHostContext = createContext<PlaceOverlay | null>(null);

function InHost({ place, children, ...overlay }: OverlayProps & { place: PlaceOverlay }): null {
  const id = useId();
  // The host stands above the screens, so what a screen provides has to be carried up.
  const content = (
    <NavigationContext value={use(NavigationContext)}>
      <NavigationRouteContext value={use(NavigationRouteContext)}>{children}</NavigationRouteContext>
    </NavigationContext>
  );
  useLayoutEffect(() => place(id, { ...overlay, children: content }));
  useLayoutEffect(() => () => place(id, null), [place, id]);
  return null;
}

/** Covers the whole app, above the keyboard. Before sign-in and in the browser there is no host, and it is a modal. */
export function Overlay(props: OverlayProps): ReactElement {
  const place = use(OverlayHostContext);
  if (place) return <InHost {...props} place={place} />;
  return (
    <Modal
      visible={props.visible}
      aria-label={props.label}
      aria-hidden={props.covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {props.children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
