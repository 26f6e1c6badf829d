import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { enableScreens } from 'react-native-screens';
import { Slot } from '@/components/ui/slot';
import { noteScreen } from '@/device/crash-reports';
import { OverlayHost } from '@/device/overlay-host';
import { useController } from '@/hooks/auth/use-account';
import { useFeatures } from '@/hooks/use-features';
import type { RouteParams } from '@/hooks/use-routes';
import { isRightToLeft } from '@/locales/language';
import { CrashBoundary, CrashedScreen } from './crash-boundary';
import { TabBar } from './tab-bar';

// Takes screens that are not in front out of the layout, in the browser as on a phone.
enableScreens();

const Tab = createBottomTabNavigator<RouteParams>();

export function Tabs(): ReactElement {
  const controller = useController();
  const screens = useFeatures().flatMap((feature) => feature.screens ?? []);
  useEffect(() => controller.noteReopened(), [controller]);
  return (
    <NavigationContainer direction={isRightToLeft() ? 'rtl' : 'ltr'} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Tab.Navigator
          initialRouteName={controller.reopensOnProfile ? 'profile' : 'home'}
          backBehavior="fullHistory"
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <CrashBoundary fallback={CrashedScreen}>{children}</CrashBoundary>}
          screenListeners={({ route }) => ({ focus: () => noteScreen(route.name) })}
          tabBar={(props) => <TabBar {...props} screens={screens} />}
        >
          {screens.map(({ name, getComponent }) => (
            <Tab.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Tab.Navigator>
        <Slot name="overlay" given={{}} />
      </OverlayHost>
    </NavigationContainer>
  );
}
