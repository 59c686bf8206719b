import { type GuestProblem, isOnBoard, type Payee, ticketUrl, type Wait } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { bookedTime } from '../waits/bookings.service';
import { waitOf } from '../waits/waits.service';
import type { Ticket } from './guest.service';
import { payeeOnPage } from './pay.service';

/** How a guest came to the page. */
export interface Approach {
  /** The secret of the employee's link that they came by. */
  standing?: string;
  /** Why their last tap was refused. */
  problem?: GuestProblem;
}

/** A ticket with all that its page shows. */
export interface Visit extends Ticket, Approach {
  url: string;
  wait?: Wait;
  nextMinutes?: number | null;
  bringAt?: string;
  /** Null unless the guest can pay on the page now. */
  payee: Payee | null;
}

export async function prepareVisit(context: Context, ticket: Ticket, approach: Approach): Promise<Visit> {
  const { vehicle } = ticket;
  return {
    ...ticket,
    ...approach,
    ...(isOnBoard(vehicle) && (await waitOf(context, vehicle))),
    url: ticketUrl(context.settings.PUBLIC_URL, vehicle.ticketSecret ?? ''),
    bringAt: vehicle.releaseRequestedAt ? undefined : await bookedTime(context, vehicle.id),
    payee: await payeeOnPage(context, ticket),
  };
}
