import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { userIdChanged } from './sessionSlice';

/** Stored on the device, because the system may end the app while the user reads the mail. */
export const signInStateSchema = z.object({
  email: z.string(),
  isAwaitingCode: z.boolean(),
  resendAt: z.number(),
});

const initialState: z.infer<typeof signInStateSchema> = {
  email: '',
  isAwaitingCode: false,
  resendAt: 0,
};

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    codeSent: (_state, { payload }: PayloadAction<{ email: string; resendAt: number }>) => ({
      ...payload,
      isAwaitingCode: true,
    }),
    codeEntryClosed(state) {
      state.isAwaitingCode = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(userIdChanged, (state, { payload: userId }) =>
      userId === null ? state : initialState,
    );
  },
});

export const { codeSent, codeEntryClosed } = signInSlice.actions;
export const selectSignIn = signInSlice.selectSlice;
