import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Subscription } from '@tercet/domain/subscription';

const initialState: { current: Subscription | null } = { current: null };

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    subscriptionReceived(state, { payload }: PayloadAction<Subscription | null>) {
      state.current = payload;
    },
  },
  selectors: {
    selectSubscription: (state) => state.current,
  },
});

export const { subscriptionReceived } = subscriptionSlice.actions;
export const { selectSubscription } = subscriptionSlice.selectors;
