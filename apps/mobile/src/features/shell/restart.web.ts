/** Loads Home afresh, since reloading the page that crashed could crash again. */
export const restart = () => window.location.assign(`${process.env.EXPO_BASE_URL ?? ''}/`);
