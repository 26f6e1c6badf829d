import { useCallback, useState } from 'react';
import { usePhoneState, usePhoneStore } from '@/store';
import { settingChanged } from '@/store/slices/settings';
import { useAccount } from './auth/use-account';

/** A small value that this account keeps on the phone. */
export function useSetting<Value>(key: string, fallback: Value): [Value, (value: Value) => Promise<void>] {
  const { settings } = useAccount();
  const store = usePhoneStore();
  const [firstFallback] = useState(fallback);
  const kept = usePhoneState((state) => state.settings[key] as Value | undefined);
  const save = useCallback(
    (value: Value) => {
      store.dispatch(settingChanged({ [key]: value }));
      return settings.set(key, value);
    },
    [store, settings, key],
  );
  return [kept ?? firstFallback, save];
}
