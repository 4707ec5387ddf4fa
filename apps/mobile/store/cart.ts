import { createSlice } from '@reduxjs/toolkit';

export const cartReducer = createSlice({ name: 'cart', initialState: {}, reducers: {} }).reducer;
