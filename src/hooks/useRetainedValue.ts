import { isEqual } from 'es-toolkit';
import { useState } from 'react';

/** Keeps the latest `value` that was not null until `releaseValue` is called. */
export function useRetainedValue<Value>(value: Value | null) {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && !isEqual(value, retainedValue)) {
    setRetainedValue(value);
  }
  return { retainedValue, releaseValue: () => setRetainedValue(null) };
}
