import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'premium',
  initialState: {entitlement: null, prompt: null},
  reducers: {
    // {limit: 'scans' | 'pairs' | 'alerts', blocked: the action to repeat after a purchase}
    limitReached: (state, {payload}) => {
      state.prompt = payload;
    },
    paywallClosed: state => {
      state.prompt = null;
    },
  },
});

export const {limitReached, paywallClosed} = slice.actions;
export default slice.reducer;
