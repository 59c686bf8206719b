import { NO_PAYMENT_OPTIONS, NO_TAX_DETAILS } from '@keystand/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clock } from '../api/connection';
import { credentials } from '../api/credentials';
import type { KeptClock } from '../api/server-clock';
import { onOtherTabWrite } from '../storage/other-tabs';
import { forgetUser } from './actions';
import { sendSignOuts } from './sign-outs';
import { type Session, signedOut, useSession } from './store';

const SESSION_KEY = 'keystand.session';
const CLOCK_KEY = 'keystand.clock';

const read = <T>(key: string): Promise<T | null> =>
  AsyncStorage.getItem(key)
    .then((json) => JSON.parse(json ?? 'null'))
    .catch(() => null);

// Both can be had again from the server, so full storage must not stop the work.
const write = (key: string, value: unknown) =>
  AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined);

/** Release 0.1.0 stored its sites without payment options or tax details. */
const upgradeSession = (session: Session): Session => ({
  ...session,
  sites: session.sites?.map((site) => ({ ...NO_PAYMENT_OPTIONS, ...NO_TAX_DETAILS, ...site })) ?? null,
});

/** Release 0.1.0 stored the offset alone. */
const upgradeClock = (kept: KeptClock | number): KeptClock =>
  typeof kept === 'number' ? { offsetMs: kept, reachedMs: 0 } : kept;

async function storedSession(): Promise<Session> {
  const [session, tokens] = await Promise.all([
    read<Session>(SESSION_KEY),
    credentials.read().catch(() => null),
  ]);
  return tokens && session?.profile?.user.id === tokens.userId ? upgradeSession(session) : signedOut;
}

/** Tabs of one browser share their tokens, so they sign in and out together. */
async function followOtherTab(key: string) {
  if (key !== SESSION_KEY) return;
  const stored = await storedSession();
  const { profile } = useSession.getState();
  if (stored.profile?.user.id === profile?.user.id) return;
  if (profile) await forgetUser();
  useSession.setState(stored);
}

/** Opens the last session and clock with no network, and stores both from then on. */
export async function restoreSession() {
  const [session, kept] = await Promise.all([storedSession(), read<KeptClock | number>(CLOCK_KEY)]);
  clock.restore(upgradeClock(kept ?? 0));
  useSession.setState(session);

  clock.store.subscribe((next) => write(CLOCK_KEY, next));
  useSession.subscribe((next) => write(SESSION_KEY, { ...next, sitesError: null }));
  onOtherTabWrite(followOtherTab);
  void sendSignOuts();
}
