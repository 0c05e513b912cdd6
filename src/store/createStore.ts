import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import type { Repositories } from '../repositories';
import type { AppServices } from '../services/AppServices';
import { rootReducer, type RootState } from './rootReducer';

/** Passed to every thunk, and available to every saga. */
export interface Dependencies {
  repositories: Repositories;
  services: AppServices;
}

/** The store exists before Firebase is loaded. Call `provideDependencies` before any thunk or saga. */
export function createStore() {
  const dependencies = {} as Dependencies;
  const sagaMiddleware = createSagaMiddleware({ context: dependencies });
  const store = configureStore({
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
  return {
    ...store,
    runSaga: sagaMiddleware.run,
    provideDependencies(values: Dependencies): void {
      Object.assign(dependencies, values);
    },
  };
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
