import { LIMITS, type OrderItem, type Point } from '@frp/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { orderPlaced } from './booking';

export interface CartRestaurant {
  id: string;
  name: string;
}

export interface CartState {
  /** Null exactly when there are no lines. */
  restaurant: CartRestaurant | null;
  /** At the prices that the customer saw when adding them. */
  lines: OrderItem[];
  note: string;
  /** Null while the food goes to wherever the phone is. */
  dropoff: Point | null;
}

export interface CartAddition {
  restaurant: CartRestaurant;
  lines: OrderItem[];
}

const initialState: CartState = { restaurant: null, lines: [], note: '', dropoff: null };

const slice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Sets these lines. Those of another restaurant are dropped, so ask before sending this. */
    linesSet(cart, { payload }: PayloadAction<CartAddition>) {
      const held = cart.restaurant?.id === payload.restaurant.id ? cart.lines : [];
      const byItem = new Map([...held, ...payload.lines].map((line) => [line.menuItemId, line]));
      cart.lines = [...byItem.values()]
        .filter(({ qty }) => qty > 0)
        .slice(0, LIMITS.cartLines)
        .map((line) => ({ ...line, qty: Math.min(line.qty, LIMITS.itemMaxQty) }));
      const { id, name } = payload.restaurant;
      cart.restaurant = cart.lines.length > 0 ? { id, name } : null;
    },
    noteTyped(cart, { payload }: PayloadAction<string>) {
      cart.note = payload;
    },
    dropoffChosen(cart, { payload }: PayloadAction<Point>) {
      cart.dropoff = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(orderPlaced, (cart, { payload }) =>
      payload.type === 'food' ? initialState : cart,
    ),
});

export const { linesSet, noteTyped, dropoffChosen } = slice.actions;
export const cartReducer = slice.reducer;
