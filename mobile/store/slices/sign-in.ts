import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppConfig, Language } from '@workforce/core/organisation';

export interface SignInState {
  language: Language;
  server: string | null;
  /** Who used the app last, kept after sign-out so that their waiting punches can be shown. */
  last: { server: string; config: AppConfig } | null;
  status: 'signed_in' | 'signed_out' | 'forced_out';
  lockOnOpening: boolean;
  /** The lock screen covers the app. Never stored. */
  locked: boolean;
}

const initialState: SignInState = {
  language: 'en',
  server: null,
  last: null,
  status: 'signed_out',
  lockOnOpening: false,
  locked: false,
};

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signInChanged: (state, { payload }: PayloadAction<Partial<SignInState>>) => ({ ...state, ...payload }),
  },
});

export const { signInChanged } = signInSlice.actions;
