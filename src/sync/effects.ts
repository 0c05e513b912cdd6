import { isEqual } from 'es-toolkit';
import type { Task } from 'redux-saga';
import { cancel, fork, getContext, select, take, type SagaGenerator } from 'typed-redux-saga';
import type { Dependencies } from '../store/createStore';
import type { RootState } from '../store/rootReducer';

type Selector<Value> = (state: RootState) => Value;

export const getRepositories = () => getContext<Dependencies['repositories']>('repositories');

export const getServices = () => getContext<Dependencies['services']>('services');

/** Returns the first truthy value of `selector`, which may be its current one. */
export function* waitUntil<Value>(selector: Selector<Value | false | null | undefined>) {
  while (true) {
    const value = yield* select(selector);
    if (value) {
      return value;
    }
    yield* take('*');
  }
}

/** Returns the first value of `selector` that is not deeply equal to `previous`. */
export function* waitForChange<Value>(selector: Selector<Value>, previous: Value) {
  let equalValue = previous;
  while (true) {
    const value = yield* select(selector);
    if (!isEqual(value, equalValue)) {
      return value;
    }
    equalValue = value;
    yield* take('*');
  }
}

/**
 * Forks `worker` once for each distinct value that `selectArguments` lists, and cancels it when the
 * value leaves the list. Values are compared as JSON.
 */
export function forkForEach<Argument>(
  selectArguments: Selector<Argument[]>,
  worker: (argument: Argument) => SagaGenerator<unknown>,
) {
  return fork(function* () {
    const tasksByKey = new Map<string, Task>();
    let argumentList: Argument[] = [];
    while (true) {
      argumentList = yield* waitForChange(selectArguments, argumentList);
      const argumentsByKey = new Map(argumentList.map(value => [JSON.stringify(value), value]));
      for (const [key, task] of tasksByKey) {
        if (!argumentsByKey.has(key)) {
          tasksByKey.delete(key);
          yield* cancel(task);
        }
      }
      for (const [key, argument] of argumentsByKey) {
        if (!tasksByKey.has(key)) {
          tasksByKey.set(key, yield* fork(worker, argument));
        }
      }
    }
  });
}
