import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isInFront = () => focusManager.isFocused();

/** False while the phone is locked, or shows another app or tab. */
export const useIsInFront = () => useSyncExternalStore(focusManager.subscribe, isInFront);
