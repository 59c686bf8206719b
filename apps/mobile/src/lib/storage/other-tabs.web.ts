/** Calls back with each AsyncStorage key that another tab of this browser changes. */
export function onOtherTabWrite(listener: (key: string) => void) {
  window.addEventListener('storage', ({ key }) => key && listener(key));
}
