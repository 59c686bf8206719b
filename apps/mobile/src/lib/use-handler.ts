import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's whole life that calls the latest `handle`, so memoised children stay drawn. */
export function useHandler<Args extends unknown[], Result>(handle: (...args: Args) => Result) {
  const latest = useRef(handle);
  useLayoutEffect(() => void (latest.current = handle));
  return useCallback((...args: Args) => latest.current(...args), []);
}
