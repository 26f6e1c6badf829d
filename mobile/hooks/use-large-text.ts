import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.2;

const isLarge = (): boolean => Dimensions.get('window').fontScale > LARGE_TEXT_SCALE;

function watch(onChange: () => void): () => void {
  const watching = Dimensions.addEventListener('change', onChange);
  return () => watching.remove();
}

/** Whether the phone's text is so large that what stands side by side must stack. */
export const useLargeText = (): boolean => useSyncExternalStore(watch, isLarge);
