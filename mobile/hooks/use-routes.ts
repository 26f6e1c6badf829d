import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';

/** Each feature adds its screens, with their parameters, beside their definition. */
export interface Routes {
  home: undefined;
}

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export type Navigator = BottomTabNavigationProp<RouteParams>;

export const useNavigator = (): Navigator => useNavigation<Navigator>();

export function useParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute().params as Routes[Name];
}
