import { createSlice } from '@reduxjs/toolkit';

export const outboxReducer = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {},
}).reducer;
