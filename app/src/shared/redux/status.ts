import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface StatusState {
  /** Whether our API answered the last request. */
  online: boolean;
  /** When the cache was last known to match the server. */
  syncedAt: number | null;
  syncFailed: boolean;
  pushDenied: boolean;
  pushBannerDismissed: boolean;
  /** The persisted parts that cannot be read or written just now. */
  failingStorage: Record<string, boolean>;
}

const initialState: StatusState = {
  online: true,
  syncedAt: null,
  syncFailed: false,
  pushDenied: false,
  pushBannerDismissed: false,
  failingStorage: {},
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    reachabilityFound(status, {payload}: PayloadAction<boolean>) {
      status.online = payload;
    },
    synced(status, {payload}: PayloadAction<number>) {
      status.syncedAt = payload;
      status.syncFailed = false;
    },
    syncFailed(status) {
      status.syncFailed = true;
    },
    pushPermissionFound(status, {payload: permitted}: PayloadAction<boolean>) {
      status.pushDenied = !permitted;
    },
    pushBannerDismissed(status) {
      status.pushBannerDismissed = true;
    },
    storageChecked(
      status,
      {payload}: PayloadAction<{part: string; failing: boolean}>,
    ) {
      status.failingStorage[payload.part] = payload.failing;
    },
  },
});

export const {
  reachabilityFound,
  synced,
  syncFailed,
  pushPermissionFound,
  pushBannerDismissed,
  storageChecked,
} = statusSlice.actions;
