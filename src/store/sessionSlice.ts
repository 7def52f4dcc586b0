import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userSchema, type User } from '@tercet/domain/user';
import * as z from 'zod';

/** Stored on the device, so that the app opens signed in before Firebase answers, and offline. */
export const sessionStateSchema = z.object({
  userId: z.string().nullable(),
  user: userSchema.nullable(),
});

const initialState: z.infer<typeof sessionStateSchema> = { userId: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userIdChanged(state, { payload: userId }: PayloadAction<string | null>) {
      state.userId = userId;
    },
    userReceived(state, { payload: user }: PayloadAction<User>) {
      if (user.id === state.userId) state.user = user;
    },
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectUser: (state) => state.user,
  },
});

export const { userIdChanged, userReceived } = sessionSlice.actions;
export const { selectUserId, selectUser } = sessionSlice.selectors;
