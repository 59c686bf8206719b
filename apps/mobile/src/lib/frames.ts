import { createStore, type StoreApi } from 'zustand/vanilla';

let comingFrame: Promise<void> | undefined;

/** Resolves once the coming frame is drawn, for work that a tap need not wait for. */
export const afterFrame = () =>
  (comingFrame ??= new Promise((resolve) =>
    requestAnimationFrame(() => {
      comingFrame = undefined;
      setTimeout(resolve);
    }),
  ));

/** The same store, always current when it is read, but telling its listeners at most once a frame. */
export function oncePerFrame<State>(store: StoreApi<State>): StoreApi<State> {
  const told = createStore(store.getState);
  let frame: number | undefined;
  store.subscribe(() => {
    frame ??= requestAnimationFrame(() => {
      frame = undefined;
      told.setState(store.getState(), true);
    });
  });
  return { ...store, subscribe: told.subscribe };
}
