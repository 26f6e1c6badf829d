import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { Transport } from '@/offline/http';
import { photoUri } from '@/offline/photos';

// Left alone, the library polls a third party's host to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls the listener as soon as the state is known, and on every change. */
export function watchConnection(listener: (connected: boolean) => void): () => void {
  // `isConnected` is false on any kind of network that the library cannot name, such as USB or satellite.
  return NetInfo.addEventListener(({ type }) => listener(type !== NetInfoStateType.none));
}

export const transport: Transport = {
  // Expo's fetch refuses a `data:` part; XHR sends it.
  adapter: 'xhr',
  // React Native's FormData takes this object where the standard one takes a Blob.
  filePart: (photo) => ({ uri: photoUri(photo), type: 'image/jpeg', name: 'photo.jpg' }) as unknown as Blob,
};

export const suggestedServer: string = '';
