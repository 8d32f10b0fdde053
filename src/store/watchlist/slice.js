import {createSlice} from '@reduxjs/toolkit';
import {storageLoaded} from '../app/slice';

export const byOrder = (a, b) => a.order - b.order;

const slice = createSlice({
  name: 'watchlist',
  // Oldest first. `order` is the place on screen.
  initialState: [],
  reducers: {
    // {from, to}; the saga adds it if the rules and the plan allow.
    pairSubmitted: () => {},
    pairAdded: (state, {payload}) => {
      const last = Math.max(-1, ...state.map(pair => pair.order));
      state.push({...payload, order: last + 1});
    },
    pairMoved: (state, {payload: {id, index}}) => {
      const shown = [...state].sort(byOrder);
      const at = shown.findIndex(pair => pair.id === id);
      if (at >= 0) {
        shown.splice(Math.max(0, index), 0, ...shown.splice(at, 1));
        shown.forEach((pair, order) => (pair.order = order));
      }
    },
    pairDeleted: (state, {payload: id}) => state.filter(pair => pair.id !== id),
  },
  extraReducers: builder =>
    builder.addCase(
      storageLoaded,
      (state, {payload}) => payload.pairs ?? state,
    ),
});

export const {pairAdded, pairDeleted, pairMoved, pairSubmitted} = slice.actions;
export default slice.reducer;
