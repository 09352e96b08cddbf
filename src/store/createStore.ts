import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Persistence } from './persistence/Persistence';
import { rootReducer, type RootState } from './rootReducer';

export interface StoreContext {
  persistence: Persistence;
  /** The device's clock, which may be wrong by days. */
  getDeviceTimeMs(): number;
}

/** Thunks write to storage first, and change the state only if that succeeds. */
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

export function createStore(context: StoreContext) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk every board item of every draft on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
