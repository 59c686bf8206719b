/** Loaded data stays on screen, so an error is shown only while nothing has loaded. */
export function loadStatus(isLoaded: boolean, error: unknown): 'loading' | 'ready' | 'error' {
  if (isLoaded) return 'ready';
  return error ? 'error' : 'loading';
}
