import { authEndpoints, coalesced } from '@keystand/shared';
import { api } from '../api';
import { hasCode } from '../api/api-error';
import { createSecret } from '../storage/secret';

/** The refresh tokens of sessions that were left on this phone, until the server has ended them too. */
const unsent = createSecret<string[]>('keystand.sign-outs');

const RETRY_MS = 5000;
let retry: ReturnType<typeof setTimeout> | undefined;

const readUnsent = async () => (await unsent.read()) ?? [];

async function send(refreshToken: string) {
  await api(authEndpoints.signOut, { body: { refreshToken } }).catch((error: unknown) => {
    if (!hasCode(error, 'unauthenticated')) throw error;
  });
  const left = (await readUnsent()).filter((token) => token !== refreshToken);
  await unsent.write(left.length > 0 ? left : null);
}

/** It keeps trying by itself, since a phone with nobody signed in asks the server nothing else. */
export const sendSignOuts: () => Promise<void> = coalesced(async () => {
  clearTimeout(retry);
  try {
    for (const refreshToken of await readUnsent()) await send(refreshToken);
  } catch {
    retry = setTimeout(sendSignOuts, RETRY_MS);
  }
});

/** Resolves once the session is noted, and does not wait for the server. Where storage is full, it gets one try. */
export async function endSession(refreshToken: string) {
  try {
    await unsent.write([...(await readUnsent()), refreshToken]);
    void sendSignOuts();
  } catch {
    send(refreshToken).catch(() => undefined);
  }
}
