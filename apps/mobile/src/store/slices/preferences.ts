import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

/** What the user chose on this device. */
export interface Preferences {
  /** The companies whose getting-started checklist was put away. */
  hiddenChecklists: string[];
  notices: boolean;
}

const initialState: Preferences = { hiddenChecklists: [], notices: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { preferencesChanged } = preferencesSlice.actions;
