import {createSlice} from '@reduxjs/toolkit';
import {format} from 'date-fns/format';
import {storageLoaded} from '../app/slice';

export const FREE_SCANS_PER_DAY = 10;

const localDay = time => format(time, 'yyyy-MM-dd');

const usedOn = (usage, day) => (usage?.day === day ? usage.scansUsed : 0);

export const selectScansLeft = (state, now) =>
  Math.max(0, FREE_SCANS_PER_DAY - usedOn(state.usage, localDay(now)));

const slice = createSlice({
  name: 'usage',
  initialState: null,
  reducers: {
    scanCounted: {
      prepare: () => ({payload: localDay(Date.now())}),
      reducer: (state, {payload: day}) => ({
        day,
        scansUsed: usedOn(state, day) + 1,
      }),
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
