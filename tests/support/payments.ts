import { randomUUID } from 'node:crypto';
import { sendNotice } from '../../dev/bank/notices';
import { dataOf } from './client';

export const payees = {
  upi: { scheme: 'upi', name: 'Harbour & Sons Valet', address: 'harbour.valet@okbank' },
  pix: {
    scheme: 'pix',
    name: 'Estação Valet',
    key: '123e4567-e12b-12d1-a456-426655440000',
    city: 'São Paulo',
  },
  sepa: { scheme: 'sepa', name: 'Türme Parkdienst GmbH', iban: 'DE71110220330123456789' },
  link: {
    scheme: 'link',
    template: 'https://pay.example.com/valet?sum={amount}&in={currency}&ref={reference}',
  },
};

/** Sets a stand up for QR payments as its manager would, and plays its bank. */
export async function connectBank(stand, payee = payees.upi) {
  await dataOf(stand.manager.put(`/sites/${stand.site.id}/payee`, payee));
  const connection = await dataOf(stand.manager.get('/bank/connection'));
  const paidNotice = ({ reference, amountMinor }, changes = {}) => ({
    type: 'payment.paid',
    data: {
      reference,
      amountMinor,
      currency: stand.organisation.currency,
      providerRef: randomUUID(),
      ...changes,
    },
  });
  const send = async (notice) => (await sendNotice(connection, notice)).status;
  return {
    connection,
    paidNotice,
    /** These two give the status of the webhook's answer. */
    pay: (code, changes = {}) => send(paidNotice(code, changes)),
    fail: ({ reference }) => send({ type: 'payment.failed', data: { reference } }),
  };
}

export const startQr = (stand, vehicle, fields = {}) =>
  stand.supervisor.post('/payments', { vehicleId: vehicle.id, method: 'qr', ...fields });

/** A vehicle whose release is requested, and which owes 1210. */
export const owing1210 = (stand, fields = {}) =>
  stand.vehicleIn('release_requested', { minutesAgo: 130, ...fields });

/** A vehicle's flags as sorted text, such as `refund_due 1210`. */
export const flagsOn = async (stand, vehicle) =>
  (await stand.flagsOf(vehicle))
    .map(
      ({ kind, amountMinor, expectedMinor }) =>
        `${kind} ${amountMinor}${expectedMinor === null ? '' : ` for ${expectedMinor}`}`,
    )
    .sort();

/** The money that a vehicle's detail shows as received, as sorted text, such as `cash 1210`. */
export const moneyIn = ({ payments }) =>
  payments
    .filter(({ status }) => status === 'paid')
    .map(({ method, amountMinor }) => `${method} ${amountMinor}`)
    .sort();

export const handoversOf = ({ events }) =>
  events.filter(({ from, to }) => to === 'handed_over' && from !== to);
