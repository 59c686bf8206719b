import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { serverNow } from './connection';

/** The server's time, renewed at an interval and when the app comes back to the front. */
export function useNow(everyMs: number) {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const resumes = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      resumes.remove();
    };
  }, [everyMs]);

  return now;
}
