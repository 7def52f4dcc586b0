import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isConnected: true, isFirestoreReachable: true },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    firestoreReachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isFirestoreReachable = payload;
    },
  },
  selectors: {
    selectIsConnected: (state) => state.isConnected,
    selectIsOffline: (state) => !state.isConnected || !state.isFirestoreReachable,
  },
});

export const { connectionChanged, firestoreReachabilityChanged } = connectionSlice.actions;
export const { selectIsConnected, selectIsOffline } = connectionSlice.selectors;
