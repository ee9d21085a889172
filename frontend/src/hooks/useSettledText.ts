import debounce from 'lodash.debounce';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

/**
 * What is typed, once the keystrokes in hand have been drawn. Search is quick enough to need no
 * longer wait than that.
 */
export function useSettledText(text: string): string {
  const [settled, setSettled] = useState(text);
  const settle = useMemo(() => debounce(setSettled), []);
  useEffect(() => {
    settle(text);
    return settle.cancel;
  }, [settle, text]);
  return useDeferredValue(settled);
}
