export type Unsubscribe = () => void;

export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      for (const listener of listeners) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function waitForValue<Value>(
  observable: Observable<Value>,
  isExpected: (value: Value) => boolean,
): Promise<void> {
  if (isExpected(observable.getValue())) return;

  await new Promise<void>((resolve) => {
    const unsubscribe = observable.subscribe((value) => {
      if (!isExpected(value)) return;
      unsubscribe();
      resolve();
    });
  });
}
