import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pulse } from '@workforce/core/api';
import type { Instant } from '@workforce/core/dates';
import type { DrainStatus } from '@/offline/drainer';
import type { OutboxItem } from '@/offline/outbox';

export interface SyncState extends DrainStatus {
  /** A mirror of the outbox, without its photos. */
  items: readonly OutboxItem[];
  connected: boolean;
  counts: Pulse['counts'];
  /** The server's clock when the phone last knew its configuration to be current. */
  lastServerTime: Instant | null;
}

export const initialSyncState: SyncState = {
  items: [],
  sending: false,
  nextTryAt: null,
  connected: true,
  counts: {},
  lastServerTime: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: initialSyncState,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>): SyncState => ({
      ...state,
      ...payload,
    }),
  },
});

export const { syncChanged } = syncSlice.actions;
