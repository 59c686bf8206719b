import { useEffect, useState } from 'react';
import { useHandler } from './use-handler';

/** Long enough for whatever is in view to have drawn its own news. */
const WAIT_MS = 300;

/**
 * A value for something that may be out of sight: current while it is in view, and otherwise a moment late.
 * If it starts out of sight, it starts as `before`.
 */
export function useUnhurried<T>(value: T, inView: boolean, before = value): T {
  const [late, setLate] = useState(inView ? value : before);
  if (inView && late !== value) setLate(value);

  const isBehind = late !== value;
  const catchUp = useHandler(() => setLate(value));
  useEffect(() => {
    if (!isBehind) return;
    const timer = setTimeout(catchUp, WAIT_MS);
    return () => clearTimeout(timer);
  }, [isBehind, late, catchUp]);

  return late;
}
