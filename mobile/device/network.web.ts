import { AxiosError, getAdapter } from 'axios';
import type { Transport } from '@/offline/http';
import { demoSwitch, onDemoSwitch } from './demo-switches.web';

const inAirplaneMode = (): boolean => demoSwitch('airplane') === 'on';

export function watchConnection(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine && !inAirplaneMode());
  const watching = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, report, { signal: watching.signal });
  const stopSwitch = onDemoSwitch(report);
  report();
  return () => {
    watching.abort();
    stopSwitch();
  };
}

export const transport: Transport = {
  adapter: (request) =>
    inAirplaneMode() ? Promise.reject(new AxiosError('Airplane mode')) : getAdapter('xhr')(request),
  filePart: ({ base64 }) =>
    new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], { type: 'image/jpeg' }),
};

/** The preview is served by the server that it is meant to try. */
export const suggestedServer: string = window.location.origin;
