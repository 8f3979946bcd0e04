import { useState } from 'react';

/** Keeps the previous `value` once it is gone, so that a closing view keeps its content. */
export function useLastDefined<Value>(value: Value): Value {
  const [lastValue, setLastValue] = useState(value);
  const currentValue = value ?? lastValue;
  if (currentValue !== lastValue) {
    setLastValue(currentValue);
  }
  return currentValue;
}
