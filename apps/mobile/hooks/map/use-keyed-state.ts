import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

/** State that is null at first, and again whenever `key` changes by value. */
export function useKeyedState<T>(key: unknown): [T | null, (value: T | null) => void] {
  const [value, setValue] = useState<T | null>(null);
  const [previousKey, setPreviousKey] = useState(key);
  if (!isEqual(previousKey, key)) {
    setPreviousKey(key);
    setValue(null);
  }
  return [value, setValue];
}
