import { useDeferredValue } from 'react';

/** True while a component is first drawn. React then draws it again without holding up that frame. */
export const useIsFirstDraw = () => useDeferredValue(false, true);
