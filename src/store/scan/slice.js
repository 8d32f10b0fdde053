import {createSlice} from '@reduxjs/toolkit';
import {corrected, withCorrection} from 'engine/scan/corrections';
import {scanSaved, scanSaveFailed} from '../history/slice';

const NO_PAGE = {width: 0, height: 0, lines: [], items: [], pageCurrency: null};

const unsaved = draft => {
  draft.save = 'unsaved';
};

/** The frozen frame or imported photo that is open, or null. */
const slice = createSlice({
  name: 'scan',
  initialState: null,
  reducers: {
    importRequested: () => {},
    // Carries the picture's temporary uri.
    scanRequested: () => {},
    scanStarted: (_, {payload: {id, createdAt, pair}}) => ({
      id,
      createdAt,
      pair,
      // 'reading' -> 'priced' (labels still to come) -> 'done', or 'failed' with an error code
      status: 'reading',
      error: null,
      picture: null,
      page: NO_PAGE,
      corrections: [],
      // 'unsaved' | 'saving' | 'saved'
      save: 'unsaved',
    }),
    pictureOpened: (draft, {payload}) => {
      draft.picture = payload;
    },
    pricesRead: (draft, {payload}) => ({
      ...draft,
      status: 'priced',
      page: payload,
    }),
    pageRead: (draft, {payload}) => ({...draft, status: 'done', page: payload}),
    // Prices that are on screen stay there when only their names could not be read.
    scanFailed: (draft, {payload}) =>
      draft.status === 'priced'
        ? {...draft, status: 'done'}
        : {...draft, status: 'failed', error: payload},
    // Carries the pair to read the same picture with.
    scanPairChosen: (draft, {payload}) => {
      Object.assign(draft, {pair: payload, status: 'reading', page: NO_PAGE});
      unsaved(draft);
    },
    itemCorrected: (draft, {payload: {item, change}}) => {
      draft.corrections = withCorrection(
        draft.corrections,
        corrected(item, change),
      );
      unsaved(draft);
    },
    saveRequested: draft => {
      draft.save = 'saving';
    },
    scanClosed: () => null,
  },
  extraReducers: builder =>
    builder
      .addCase(scanSaved, (draft, {payload}) => {
        // A correction made during the save has already marked the draft unsaved.
        if (draft?.id === payload.id && draft.save === 'saving') {
          draft.save = 'saved';
        }
      })
      .addCase(scanSaveFailed, (draft, {payload: id}) => {
        if (draft?.id === id) {
          unsaved(draft);
        }
      }),
});

export const {
  importRequested,
  itemCorrected,
  pageRead,
  pictureOpened,
  pricesRead,
  saveRequested,
  scanClosed,
  scanFailed,
  scanPairChosen,
  scanRequested,
  scanStarted,
} = slice.actions;
export default slice.reducer;
