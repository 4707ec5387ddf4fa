import { createSlice } from '@reduxjs/toolkit';

export const bookingReducer = createSlice({
  name: 'booking',
  initialState: {},
  reducers: {},
}).reducer;
