import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

type ToastKind = 'success' | 'info' | 'error';

/** What `ToastHost` shows. */
export const useToast = create<{ shown?: { message: string; kind: ToastKind } }>(() => ({}));

/** A passing message that needs no tap and blocks none. */
export function toast(message: string, kind: ToastKind = 'success') {
  useToast.setState({ shown: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => useToast.setState({}, true);
