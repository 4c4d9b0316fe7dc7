import { useState } from 'react';

/** While `isFrozen`, returns the last `value` from before. `value` must be memoized. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (!isFrozen && lastValue !== value) setLastValue(value);
  return isFrozen ? lastValue : value;
}
