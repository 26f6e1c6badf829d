import NetInfo from '@react-native-community/netinfo';
import type { Transport } from '@/offline/http';
import { photoUri } from '@/offline/photos';

// Left alone, the library polls a third party's host to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls the listener at once, and on every change. */
export function watchConnection(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

export const transport: Transport = {
  // Expo's fetch refuses a `data:` part; XHR sends it.
  adapter: 'xhr',
  // React Native's FormData takes this object where the standard one takes a Blob.
  filePart: (photo) => ({ uri: photoUri(photo), type: 'image/jpeg', name: 'photo.jpg' }) as unknown as Blob,
};

export const suggestedServer: string = '';
