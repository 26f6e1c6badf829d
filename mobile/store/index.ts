import { configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector, useStore } from 'react-redux';
import { settingsSlice, type SettingsState } from './slices/settings';
import { signInSlice, type SignInState } from './slices/sign-in';
import { syncSlice, type SyncState } from './slices/sync';

export interface PhoneState {
  signIn: SignInState;
  sync: SyncState;
  settings: SettingsState;
}

export type PhoneStore = Store<PhoneState>;

export const createPhoneStore = (): PhoneStore =>
  configureStore({
    reducer: { signIn: signInSlice.reducer, sync: syncSlice.reducer, settings: settingsSlice.reducer },
  });

export const usePhoneState = useSelector.withTypes<PhoneState>();
export const usePhoneStore = useStore.withTypes<PhoneStore>();
