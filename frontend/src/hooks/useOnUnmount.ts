import { useEffect, useEffectEvent } from 'react';

/** Calls the `callback` of the latest render when the component unmounts. */
export function useOnUnmount(callback: () => void): void {
  const handleUnmount = useEffectEvent(callback);
  useEffect(() => {
    return () => handleUnmount();
  }, []);
}
