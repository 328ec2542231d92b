import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { connectionSlice } from './slices/connection';
import { preferencesSlice } from './slices/preferences';
import { sessionSlice } from './slices/session';

export const store = configureStore({
  reducer: {
    session: sessionSlice.reducer,
    connection: connectionSlice.reducer,
    preferences: preferencesSlice.reducer,
  },
});

export type AppState = ReturnType<typeof store.getState>;
export const useAppState = useSelector.withTypes<AppState>();
