import type { AppError } from '../../domain/errors';

/** Starts a listener and returns its unsubscribe function. A listener is dead after `onError`. */
export type Subscribe<Value> = (
  onValue: (value: Value) => void,
  onError: (error: AppError) => void,
) => () => void;
