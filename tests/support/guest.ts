import { randomUUID } from 'node:crypto';
import { dataOf } from './client';
import { connectBank, owing1210, startQr } from './payments';

/** A page's status and its visible words. */
export async function wordsOf(request) {
  const { status, text } = await request;
  const words = /<main.*<\/main>/s.exec(text)[0].replace(/<p [^>]* hidden>.*?<\/p>|<[^>]*>/gs, ' ');
  return `${status} ${words}`.replace(/\s+/g, ' ');
}

export const addEmployee = ({ manager }) =>
  dataOf(manager.post('/employees', { employeeCode: 'E9', name: 'Eva Stone', qrPayload: randomUUID() }));

/** A car whose release is requested, and which this driver is to fetch. */
export const dispatched = async (stand, driver = stand.driver, fields = {}) =>
  dataOf(stand.move(await stand.vehicleIn('parked', fields), 'release_requested', { driverId: driver.id }));

/** Gives a site a finished fetch to go by. */
export async function fetchInMinutes(server, stand, minutes) {
  const vehicle = await dispatched(stand, stand.driver, { minutesAgo: 40 });
  server.clock.advanceMinutes(minutes);
  await dataOf(stand.payCash(await stand.arrive(vehicle)));
}

/** A bank whose webhook has confirmed a payment before. */
export async function provenBank(stand, payee = undefined) {
  const bank = await connectBank(stand, payee);
  await bank.pay(await dataOf(startQr(stand, await owing1210(stand))));
  return bank;
}
