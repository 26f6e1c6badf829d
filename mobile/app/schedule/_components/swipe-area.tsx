import { type ReactElement, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { isRightToLeft } from '@/locales/language';

const CLAIM_DISTANCE = 16;
const STEP_DISTANCE = 56;

/** Turns the page on a sideways swipe, in the language's reading direction. Taps and scrolling pass through. */
export function SwipeArea({
  onStep,
  children,
}: {
  onStep: (direction: -1 | 1) => void;
  children: ReactNode;
}): ReactElement {
  const origin = useRef({ pageX: 0, pageY: 0 });

  function sidewaysTravel({ nativeEvent }: GestureResponderEvent): number {
    const across = nativeEvent.pageX - origin.current.pageX;
    return Math.abs(across) > 2 * Math.abs(nativeEvent.pageY - origin.current.pageY) ? across : 0;
  }

  return (
    <View
      style={styles.area}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        origin.current = { pageX, pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => Math.abs(sidewaysTravel(event)) > CLAIM_DISTANCE}
      onResponderTerminationRequest={() => false}
      onResponderRelease={(event) => {
        const forwards = sidewaysTravel(event) * (isRightToLeft() ? 1 : -1);
        if (Math.abs(forwards) > STEP_DISTANCE) onStep(forwards > 0 ? 1 : -1);
      }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
