import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SnackbarMessage {
  text: string;
  /** Distinguishes two successive messages with the same text. */
  sequence: number;
}

const initialState: { message: SnackbarMessage | null } = { message: null };

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState,
  reducers: {
    showSnackbar(state, { payload: text }: PayloadAction<string>) {
      state.message = { text, sequence: (state.message?.sequence ?? 0) + 1 };
    },
    dismissSnackbar: () => initialState,
  },
  selectors: { selectSnackbarMessage: (state) => state.message },
});

export const { showSnackbar, dismissSnackbar } = snackbarSlice.actions;
export const { selectSnackbarMessage } = snackbarSlice.selectors;
