import {createSlice} from '@reduxjs/toolkit';
import {storageLoaded} from '../app/slice';

const slice = createSlice({
  name: 'rates',
  initialState: {snapshot: null, refreshing: false},
  reducers: {
    refreshRequested: () => {},
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (state, {payload}) => {
      state.snapshot = payload.rates ?? null;
    }),
});

export const {refreshRequested} = slice.actions;
export default slice.reducer;
