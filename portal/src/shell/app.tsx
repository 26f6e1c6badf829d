import { i18n } from '@lingui/core';
import { DirectionProvider, MantineProvider } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useSyncExternalStore } from 'react';
import { isSignedIn, watchSignIn } from '../api/client';
import { queryClient } from '../api/reads';
import { isArabic } from '../locales/language';
import { Shell } from './shell';
import { SignIn } from './sign-in';
import { theme, tokenVariables } from './theme';

const styleNonce = document.querySelector<HTMLMetaElement>('meta[name=style-nonce]')?.nonce ?? '';
// Mantine's scroll lock looks for the nonce under this name.
Object.assign(globalThis, { __webpack_nonce__: styleNonce });

watchSignIn(() => {
  if (!isSignedIn()) queryClient.clear();
});

const watchLanguage = (listener: () => void): (() => void) => i18n.on('change', listener);

export function App(): ReactNode {
  const signedIn = useSyncExternalStore(watchSignIn, isSignedIn);
  const direction = useSyncExternalStore(watchLanguage, isArabic) ? 'rtl' : 'ltr';
  return (
    <DirectionProvider initialDirection={direction}>
      <MantineProvider
        theme={theme}
        cssVariablesResolver={tokenVariables}
        forceColorScheme="light"
        getStyleNonce={() => styleNonce}
      >
        <QueryClientProvider client={queryClient}>{signedIn ? <Shell /> : <SignIn />}</QueryClientProvider>
      </MantineProvider>
    </DirectionProvider>
  );
}
