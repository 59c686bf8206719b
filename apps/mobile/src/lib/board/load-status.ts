/** What was loaded once stays on show, so a failure counts only while there is nothing else. */
export function loadStatus(isLoaded: boolean, error: unknown): 'loading' | 'ready' | 'error' {
  if (isLoaded) return 'ready';
  return error ? 'error' : 'loading';
}
