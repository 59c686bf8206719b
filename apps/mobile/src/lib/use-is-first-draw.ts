import { useEffect, useState } from 'react';
import { afterFrame } from './frames';

/** True until a component's first frame is on the screen. */
export function useIsFirstDraw() {
  const [isFirst, setFirst] = useState(true);
  useEffect(() => void afterFrame().then(() => setFirst(false)), []);
  return isFirst;
}
