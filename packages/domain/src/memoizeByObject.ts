/** Calls `derive` once for each object, which must not change afterwards. */
export function memoizeByObject<Key extends object, Value extends object>(
  derive: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, derive(key));
    return valuesByKey.get(key) as Value;
  };
}
