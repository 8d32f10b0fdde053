import {createSlice} from '@reduxjs/toolkit';

const setStatus = (state, lang, status) => {
  state.byLang[lang] = {...state.byLang[lang], lang, status};
};

/** Language packs, each 'absent', 'downloading', 'ready' or 'error'. */
const slice = createSlice({
  name: 'packs',
  // `listing` is 'loading' | 'ready' | 'failed'
  initialState: {listing: 'loading', byLang: {}},
  reducers: {
    packsRequested: state => {
      if (state.listing === 'failed') {
        state.listing = 'loading';
      }
    },
    packsListed: (state, {payload: packs}) => {
      state.listing = 'ready';
      for (const pack of packs) {
        // A download that is under way or has failed knows better than the files do.
        state.byLang[pack.lang] = {...pack, ...state.byLang[pack.lang]};
      }
    },
    packsListFailed: state => {
      state.listing = 'failed';
    },
    packDownloadRequested: (state, {payload: lang}) =>
      setStatus(state, lang, 'downloading'),
    packRemoveRequested: () => {},
    packStatusChanged: (state, {payload: {lang, status}}) =>
      setStatus(state, lang, status),
  },
});

export const selectPacks = state => state.packs;

export const {
  packDownloadRequested,
  packRemoveRequested,
  packsListed,
  packsListFailed,
  packsRequested,
  packStatusChanged,
} = slice.actions;
export default slice.reducer;
