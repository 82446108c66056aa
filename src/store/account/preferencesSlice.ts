import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { VISIBILITIES } from '@tap-in/golf-rules';
import { z } from 'zod';

/** Settings of this account on this phone. Every field has a default, so adding one needs no migration. */
export const preferencesSchema = z.object({
  colorScheme: z.enum(['system', 'light', 'dark']).default('system'),
  dismissedTrialNoticeKey: z.string().nullable().default(null),
  isAskingFirstPuttDistance: z.boolean().default(false),
  isKeepingScreenAwake: z.boolean().default(false),
  isShowingSatellite: z.boolean().default(false),
  /** The default of a new round's setup. */
  isTrackingPuttsAndFairways: z.boolean().default(true),
  lastVisibility: z.enum(VISIBILITIES).nullable().default(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { updatePreferences } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
