import { create } from 'zustand';
import type { Notifier } from '@/lib/notifier';
import { toast } from '@/lib/toast';

interface Inbox {
  userId?: string;
  notifications: { id: number; message: string; at: Date }[];
}

export const useInbox = create<Inbox>(() => ({ notifications: [] }));

/** Stands in for a push service: lists the signed-in user's messages in the app, and raises a banner. */
export const localNotifier: Notifier = {
  register(userId) {
    if (userId !== useInbox.getState().userId) useInbox.setState({ userId, notifications: [] });
  },
  notify(userId, message) {
    const { userId: registered, notifications } = useInbox.getState();
    if (userId !== registered) return;
    useInbox.setState({
      notifications: [{ id: notifications.length, message, at: new Date() }, ...notifications],
    });
    toast(message, 'info');
  },
};
