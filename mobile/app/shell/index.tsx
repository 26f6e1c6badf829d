import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServerSetupScreen } from '@/app/entry/server-setup';
import { SignInScreen } from '@/app/entry/sign-in';
import { AccountProvider } from '@/components/providers/account-provider';
import { colours } from '@/constants/theme';
import { directionProps } from '@/device/direction';
import { openStorage } from '@/device/storage';
import { ControllerContext, useController } from '@/hooks/auth/use-account';
import { FeaturesContext } from '@/hooks/use-features';
import type { LocalDatabase } from '@/offline/local-database';
import { usePhoneState } from '@/store';
import { AppLock } from './_components/app-lock';
import { CrashBoundary, CrashedApp } from './_components/crash-boundary';
import { StartFailure } from './_components/start-failure';
import { Tabs } from './_components/tabs';
import { features } from './features';
import { type Start, start } from './start';

/** Texts are translated as they render, so a new language renders every screen anew. */
function CurrentStage(): ReactElement {
  const { account } = useController();
  const { server, status, language } = usePhoneState(({ signIn }) => signIn);
  if (!server) return <ServerSetupScreen key={language} />;
  if (status !== 'signed_in' || !account) return <SignInScreen key={language} server={server} />;
  return (
    <AccountProvider key={account.key} account={account}>
      <AppLock key={language}>
        <Tabs />
      </AppLock>
    </AccountProvider>
  );
}

function InLanguage(): ReactElement {
  const language = usePhoneState(({ signIn }) => signIn.language);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.app} {...directionProps(language)}>
      <CrashBoundary fallback={CrashedApp}>
        <CurrentStage />
      </CrashBoundary>
    </KeyboardAvoidingView>
  );
}

function App({ storage }: { storage: Promise<LocalDatabase> }): ReactElement {
  const [started, setStarted] = useState<Start | null>(null);
  useEffect(() => {
    const starting = start(storage);
    void starting.then(setStarted);
    // Android can end the activity and mount the app again in the same runtime. Two drainers must not share a queue.
    return () => void starting.then((ended) => 'controller' in ended && ended.controller.account?.close());
  }, [storage]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.app}>
      <StatusBar style="light" />
      {started && 'failure' in started && <StartFailure cause={started.failure} />}
      {started && 'controller' in started && (
        <Provider store={started.controller.store}>
          <ControllerContext value={started.controller}>
            <FeaturesContext value={features}>
              <InLanguage />
            </FeaturesContext>
          </ControllerContext>
        </Provider>
      )}
    </SafeAreaProvider>
  );
}

/** Starts opening the database, which takes place on another thread while React loads. */
export function createApp(): ComponentType {
  const storage = openStorage();
  // A failure is shown once the app has mounted.
  storage.catch(() => undefined);
  return function Root() {
    return <App storage={storage} />;
  };
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colours.navy } });
