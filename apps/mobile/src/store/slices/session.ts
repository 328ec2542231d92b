import type { Me } from '@haler/contract/account';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  me: Me | null;
  companyId: string | null;
  /** The server ended the session, and sign-in says so. */
  expired: boolean;
}

const initialState: SessionState = { me: null, companyId: null, expired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userLoaded(state, { payload: me }: PayloadAction<Me>) {
      const kept = me.companies.find(company => company.id === state.companyId);
      return { me, companyId: (kept ?? me.companies[0])?.id ?? null, expired: false };
    },
    companyChosen(state, { payload: id }: PayloadAction<string>) {
      if (state.me?.companies.some(company => company.id === id)) state.companyId = id;
    },
    sessionEnded: (_, { payload }: PayloadAction<{ expired: boolean }>) => ({
      ...initialState,
      ...payload,
    }),
  },
});

export const { userLoaded, companyChosen, sessionEnded } = sessionSlice.actions;
