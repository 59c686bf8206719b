import { z } from 'zod';
import { requiredText } from '../fields';

/** Who a site's QR payments go to. */
export const payeeSchema = z.discriminatedUnion('scheme', [
  z.object({ scheme: z.literal('upi'), name: requiredText(70), address: requiredText(100) }),
  z.object({
    scheme: z.literal('pix'),
    name: requiredText(25),
    key: requiredText(77),
    city: requiredText(15),
  }),
  z.object({ scheme: z.literal('sepa'), name: requiredText(70), iban: requiredText(42) }),
  z.object({ scheme: z.literal('link'), template: requiredText(300) }),
]);
export type Payee = z.output<typeof payeeSchema>;
