import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

/** A phone with no motor, or with it switched off, must not fail the action that asked for a buzz. */
const play = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  /** A save, a scan or a payment went through. */
  light: () => play(impactAsync(ImpactFeedbackStyle.Light)),
  /** Something arrived that the user has to look at. */
  alert: () => play(notificationAsync(NotificationFeedbackType.Warning)),
};
