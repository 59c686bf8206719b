import { useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

/** The ids of the open layers, the top one last. */
const openLayers = createStore<string[]>(() => []);

export const useIsAnyLayerOpen = () => useStore(openLayers, (ids) => ids.length > 0);

/** Counts the calling layer as open while it is mounted, and says whether a later one covers it. */
export function useLayerStack() {
  const id = useId();
  useLayoutEffect(() => {
    openLayers.setState((ids) => [...ids, id], true);
    return () => openLayers.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return { covered: useStore(openLayers, (ids) => ids.slice(0, -1).includes(id)) };
}
