import { paymentMethods, type Report } from '@keystand/shared';

/** Cash and QR, and cards where any day has them. */
export const methodsIn = ({ days }: Report) =>
  paymentMethods.filter((method) => method !== 'card' || days.some(({ cardMinor }) => cardMinor !== 0));
