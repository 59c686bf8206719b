import { addMs, MINUTE_MS } from '@keystand/shared';
import { dataOf } from './client';

/** A car that was parked in bay B/<token> over two hours ago and, with `waited`, asked for that many minutes ago. */
export async function rushCar(stand, server, token, { waited = undefined, minutesAgo = 150, ...claim } = {}) {
  const ago = (minutes) => ({ occurredAt: addMs(server.clock.now(), -minutes * MINUTE_MS) });
  const driverId = stand.driver.id;
  const car = await stand.vehicleIn('in_route', {
    token: `${token}`,
    keyHook: `H${token}`,
    minutesAgo,
    driverId,
    ...claim,
  });
  const parked = await dataOf(
    stand.move(car, 'parked', { location: 'B', bay: `${token}`, ...ago(minutesAgo) }),
  );
  return waited === undefined ? parked : dataOf(stand.move(parked, 'release_requested', ago(waited)));
}

/** How often the screen was pressed while `work` was done. */
export async function tapsFor(page, work) {
  await page.evaluate(
    `window.taps = 0; window.countTap ??= () => taps++; addEventListener('pointerdown', countTap, true)`,
  );
  await work();
  return page.evaluate('taps');
}
