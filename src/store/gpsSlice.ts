import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Timestamp } from '@tap-in/golf-rules';

import type { LocationReading } from '@/services/locationService';

const MAX_READING_AGE_MS = 20_000;

const initialState: { reading: LocationReading | null } = { reading: null };

/** The latest GPS reading. It is never persisted, and only the components that show it select it. */
export const gpsSlice = createSlice({
  name: 'gps',
  initialState,
  reducers: {
    receiveGpsReading: (_state, { payload: reading }: PayloadAction<LocationReading>) => ({
      reading,
    }),
    clearStaleGpsReading: (state, { payload: now }: PayloadAction<Timestamp>) =>
      state.reading && now - state.reading.timestamp > MAX_READING_AGE_MS ? initialState : state,
    clearGpsReading: () => initialState,
  },
  selectors: { selectGpsReading: (state) => state.reading },
});

export const { receiveGpsReading, clearStaleGpsReading, clearGpsReading } = gpsSlice.actions;
export const { selectGpsReading } = gpsSlice.selectors;
