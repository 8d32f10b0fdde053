import {createSlice} from '@reduxjs/toolkit';
import {formatISO} from 'date-fns/formatISO';
import {storageLoaded} from '../app/slice';

const FREE_SCANS_PER_DAY = 10;

// Flying west can bring back a date that has already ended, with the scans used on it.
const DAYS_KEPT = 3;

const localDay = time => formatISO(time, {representation: 'date'});

const usedOn = (counters, day) =>
  counters.find(counter => counter.day === day)?.scansUsed ?? 0;

export const selectScansLeft = (state, now) =>
  Math.max(0, FREE_SCANS_PER_DAY - usedOn(state.usage, localDay(now)));

const slice = createSlice({
  name: 'usage',
  initialState: [],
  reducers: {
    scanCounted: {
      prepare: () => ({payload: localDay(Date.now())}),
      reducer: (counters, {payload: day}) =>
        [
          {day, scansUsed: usedOn(counters, day) + 1},
          ...counters.filter(counter => counter.day !== day),
        ].slice(0, DAYS_KEPT),
    },
  },
  extraReducers: builder =>
    builder.addCase(
      storageLoaded,
      (state, {payload}) => payload.usage ?? state,
    ),
});

export const {scanCounted} = slice.actions;
export default slice.reducer;
