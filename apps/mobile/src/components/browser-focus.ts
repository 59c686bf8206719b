import { useEffect, useRef } from 'react';

const LAYER_CLOSED = 'keystand:layer-closed';

/** For a layer whose opener has gone: the screen that shows takes the focus instead. */
export const focusScreen = () => document.dispatchEvent(new Event(LAYER_CLOSED));

/**
 * A browser drops the keyboard's focus when its control is removed, covered or disabled. While a screen shows, it
 * gives the focus back to the button last used there, or else takes it itself. Never to a field: that opens a keyboard.
 */
export function useScreenFocus(isShowing: boolean) {
  const ref = useRef<HTMLDivElement>(null);
  const lastUsed = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen = ref.current;
    if (!screen || !isShowing) return;
    const isLost = () =>
      document.activeElement === screen ||
      (!screen.contains(document.activeElement) && !document.activeElement?.closest('[aria-modal]'));
    const recover = () => {
      if (isLost()) lastUsed.current?.focus({ preventScroll: true });
      if (isLost()) screen.focus({ preventScroll: true });
    };
    const remember = ({ target }: FocusEvent) => {
      if (target === screen) return;
      lastUsed.current = target instanceof HTMLElement && !target.matches('input, textarea') ? target : null;
    };
    // A button is disabled while it is busy.
    const enabling = new MutationObserver((changes) => {
      const button = lastUsed.current;
      if (changes.some(({ target }) => target === button) && !button?.matches(':disabled')) recover();
    });

    screen.addEventListener('focusin', remember);
    document.addEventListener(LAYER_CLOSED, recover);
    enabling.observe(screen, { subtree: true, attributeFilter: ['disabled'] });
    recover();
    return () => {
      screen.removeEventListener('focusin', remember);
      document.removeEventListener(LAYER_CLOSED, recover);
      enabling.disconnect();
    };
  }, [isShowing]);

  return ref;
}
