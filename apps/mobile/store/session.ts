import type { User } from '@frp/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  user: User | null;
}

const initialState: SessionState = { user: null };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<User>) => ({ user: payload }),
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    signedOut: () => initialState,
  },
});

export const { signedIn, userChanged, signedOut } = slice.actions;
export const sessionReducer = slice.reducer;
