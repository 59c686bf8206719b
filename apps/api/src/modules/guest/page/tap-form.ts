import { type Endpoint, endpointPath, html, type Html } from '@keystand/shared';
import type { Visit } from '../visit.service';

/** A form goes to the stay's own ticket, also from a standing link, so a late tap never reaches another day's car. */
export const tapForm = ({ vehicle, standing }: Visit, endpoint: Endpoint, fields: Html) =>
  html`<form
    class="resend"
    method="post"
    action="${endpointPath(endpoint, { secret: vehicle.ticketSecret })}${standing && `?from=${standing}`}"
  >
    ${fields}
  </form>`;
