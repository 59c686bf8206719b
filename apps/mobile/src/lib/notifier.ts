/** Tells a user of an assignment or a release request. The app's entry point hands one in. */
export interface Notifier {
  register(userId: string): void | Promise<void>;
  notify(userId: string, message: string): void | Promise<void>;
}
