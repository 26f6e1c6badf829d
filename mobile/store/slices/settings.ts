import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The account's settings as they were at its opening, and as screens have changed them since. */
export type SettingsState = Record<string, unknown>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {} as SettingsState,
  reducers: {
    settingsOpened: (_, { payload }: PayloadAction<SettingsState>) => payload,
    settingChanged: (state, { payload }: PayloadAction<SettingsState>) => ({ ...state, ...payload }),
  },
});

export const { settingsOpened, settingChanged } = settingsSlice.actions;
