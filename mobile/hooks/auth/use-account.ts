import type { IsoDate } from '@workforce/core/dates';
import type { AppConfig } from '@workforce/core/organisation';
import { dateInZone } from '@workforce/core/zone';
import { type Context, createContext, useContext } from 'react';
import { useTimeAs } from '@/hooks/use-now';
import type { Account } from '@/offline/account';
import { usePhoneState } from '@/store';
import type { AppController } from './app-controller';

export const ControllerContext = createContext<AppController | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('This hook was used outside its provider');
  return value;
}

export const useController = (): AppController => useProvided(ControllerContext);

export const useAccount = (): Account => useProvided(AccountContext);

/** The organisation, the user, the sites and the shifts, as last read. */
export function useConfig(): AppConfig {
  const config = usePhoneState(({ signIn }) => signIn.last?.config);
  if (!config) throw new Error('This hook was used before anyone signed in');
  return config;
}

/** In the organisation's zone, whatever the phone's. */
export function useToday(): IsoDate {
  const { timezone } = useConfig().org;
  return useTimeAs((now) => dateInZone(now, timezone));
}
