import {
  configureStore,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Repositories } from '../repositories';
import type { AppServices } from '../services/AppServices';
import { rootReducer, type RootState } from './rootReducer';

/** Passed to every thunk, and available to every saga. */
export interface Dependencies {
  repositories: Repositories;
  services: AppServices;
}

export function createStore(dependencies: Dependencies, sagaMiddleware: Middleware) {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole cache on every action in debug builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
