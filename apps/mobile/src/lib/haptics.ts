import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

/** Three long pulses. Android's pattern starts with a wait, a browser's with a pulse, and iOS takes only the gaps. */
const RING = Platform.select({
  android: [0, 400, 200, 400, 200, 700],
  ios: [0, 600, 600],
  default: [400, 200, 400, 200, 700],
});

function play(feedback: () => Promise<void>) {
  // A browser refuses to vibrate, and logs an error, until the page has been touched.
  if (globalThis.navigator?.userActivation?.hasBeenActive === false) return;
  // A phone with no motor must not fail the action that asked for a buzz.
  feedback().catch(() => undefined);
}

export const haptics = {
  /** A save, a scan or a payment went through. */
  light: () => play(() => impactAsync(ImpactFeedbackStyle.Light)),
  /** Something on the screen needs a look. */
  alert: () => play(() => notificationAsync(NotificationFeedbackType.Warning)),
  /** News that has to be felt through a pocket. */
  ring: () => play(async () => Vibration.vibrate(RING)),
};
