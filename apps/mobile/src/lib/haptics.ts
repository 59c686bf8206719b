import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

function play(feedback: () => Promise<void>) {
  // A browser refuses to vibrate, and logs an error, until the page has been touched.
  if (globalThis.navigator?.userActivation?.hasBeenActive === false) return;
  // A phone with no motor must not fail the action that asked for a buzz.
  feedback().catch(() => undefined);
}

export const haptics = {
  /** A save, a scan or a payment went through. */
  light: () => play(() => impactAsync(ImpactFeedbackStyle.Light)),
  /** Something arrived that the user has to look at. */
  alert: () => play(() => notificationAsync(NotificationFeedbackType.Warning)),
};
