import { useState } from 'react';

/** Returns `value`, or the last defined `value` once it becomes undefined. */
export function useLastDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
