import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_FLAGS, type Flags } from '@tercet/domain/flags';

export const flagsSlice = createSlice({
  name: 'flags',
  initialState: DEFAULT_FLAGS,
  reducers: {
    flagsReceived: (_state, { payload }: PayloadAction<Flags>) => payload,
  },
});

export const { flagsReceived } = flagsSlice.actions;
export const selectFlags = flagsSlice.selectSlice;
