import {createSlice} from '@reduxjs/toolkit';
import {storageLoaded} from '../app/slice';

const slice = createSlice({
  name: 'premium',
  initialState: {
    // {premium, expiresAt, renews, checkedAt}
    entitlement: null,
    prompt: null,
    // 'purchase' | 'restore' | 'change' while Billing is at work
    busy: null,
    // How the last request ended: 'unlocked', or a key of the Paywall's failure texts.
    result: null,
  },
  reducers: {
    // {limit: 'scans' | 'pairs' | 'alerts', blocked: the action to repeat after a purchase}
    limitReached: (state, {payload}) => {
      state.prompt = payload;
      state.result = null;
    },
    paywallClosed: state => {
      state.prompt = null;
      state.result = null;
    },
    // Carries the product's id.
    purchaseRequested: () => {},
    restoreRequested: () => {},
    // 'cancel' | 'lapse', which only the local Billing can do from inside the app
    subscriptionChangeRequested: () => {},
    billingStarted: (state, {payload}) => {
      state.busy = payload;
      state.result = null;
    },
    billingEnded: (state, {payload: result}) => {
      state.busy = null;
      state.result = result;
      if (result === 'unlocked') {
        state.prompt = null;
      }
    },
    entitlementRead: (state, {payload}) => {
      state.entitlement = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (state, {payload}) => {
      state.entitlement = payload.entitlement ?? null;
    }),
});

export const {
  billingEnded,
  billingStarted,
  entitlementRead,
  limitReached,
  paywallClosed,
  purchaseRequested,
  restoreRequested,
  subscriptionChangeRequested,
} = slice.actions;
export default slice.reducer;
