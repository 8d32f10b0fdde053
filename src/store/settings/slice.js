import {createSlice} from '@reduxjs/toolkit';
import {storageLoaded} from '../app/slice';

/** Giving one side the other's currency swaps them, so that the two always differ. */
export const withSide = (pair, side, code) => {
  const other = side === 'from' ? 'to' : 'from';
  return {
    [side]: code,
    [other]: pair[other] === code ? pair[side] : pair[other],
  };
};

const setDefaults = (state, side, code) => {
  const defaults = {from: state.defaultSourceCurrency, to: state.homeCurrency};
  const {from, to} = withSide(defaults, side, code);
  state.defaultSourceCurrency = from;
  state.homeCurrency = to;
  // Also while the pair is swapped, a new country's prices must come out in the home currency.
  state.activePair =
    side === 'from' ? {from, to} : withSide(state.activePair, side, code);
};

const slice = createSlice({
  name: 'settings',
  initialState: {
    homeCurrency: 'EUR',
    defaultSourceCurrency: 'USD',
    activePair: {from: 'USD', to: 'EUR'},
    translationLang: 'en',
    translateOn: true,
    bgRefresh: true,
    onboarded: false,
  },
  reducers: {
    onboardingFinished: (state, {payload: {from, to, translationLang}}) => ({
      ...state,
      homeCurrency: to,
      defaultSourceCurrency: from,
      activePair: {from, to},
      translationLang,
      onboarded: true,
    }),
    homeCurrencyChosen: (state, {payload}) => setDefaults(state, 'to', payload),
    sourceCurrencyChosen: (state, {payload}) =>
      setDefaults(state, 'from', payload),
    pairActivated: (state, {payload: {from, to}}) => {
      state.activePair = {from, to};
    },
    pairSideChosen: (state, {payload: {side, code}}) => {
      state.activePair = withSide(state.activePair, side, code);
    },
    pairSwapped: state => {
      state.activePair = {from: state.activePair.to, to: state.activePair.from};
    },
    translationLangChosen: (state, {payload}) => {
      state.translationLang = payload;
    },
    translationToggled: state => {
      state.translateOn = !state.translateOn;
    },
    bgRefreshSet: (state, {payload}) => {
      state.bgRefresh = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(
      storageLoaded,
      (state, {payload}) => payload.settings ?? state,
    ),
});

export const {
  bgRefreshSet,
  homeCurrencyChosen,
  onboardingFinished,
  pairActivated,
  pairSideChosen,
  pairSwapped,
  sourceCurrencyChosen,
  translationLangChosen,
  translationToggled,
} = slice.actions;
export default slice.reducer;
