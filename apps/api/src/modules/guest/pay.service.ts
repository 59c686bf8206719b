import { billAt, feeHeldAt, idFrom, liveCode, usablePayee } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { isPayeeHeard } from '../bank/heard-payees.service';
import { storeCode } from '../payments/qr.service';
import type { Ticket } from './guest.service';

const pricedAt = ({ vehicle, payments, now }: Ticket) => feeHeldAt(vehicle, payments, now) ?? now;

export const owedOn = (ticket: Ticket) => billAt(ticket.vehicle, pricedAt(ticket)).owedMinor;

/** Nobody at the desk sees a guest pay on their page, so it is offered only where the payee's bank is known to report. */
export async function payeeOnPage({ db }: Context, ticket: Ticket) {
  const { vehicle, site, organisation } = ticket;
  const payee = usablePayee(site.payee, organisation.currency);
  if (!payee || vehicle.state !== 'release_requested' || owedOn(ticket) === 0) return null;
  return (await isPayeeHeard(db.manager, organisation.id, payee)) ? payee : null;
}

/** Gives a stay a code unless it has a live one. Taps that cross make the same id, and so one code. */
export async function startPayment(context: Context, ticket: Ticket) {
  const { vehicle, payments, organisation, now } = ticket;
  if (liveCode(vehicle, payments, now) || !(await payeeOnPage(context, ticket))) return;
  await storeCode(
    context,
    vehicle,
    { method: 'qr', vehicleId: vehicle.id, startedAt: pricedAt(ticket) },
    { id: idFrom(`${vehicle.id} guest ${payments.length}`), takenBy: null, orgId: organisation.id },
  );
}
