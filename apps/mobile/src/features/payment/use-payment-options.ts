import { NO_PAYMENT_OPTIONS, usablePayee, type Vehicle } from '@keystand/shared';
import { useSiteOf } from '@/features/vehicle/use-site-of';
import { useProfile } from '@/lib/session';

/** The ways to pay that a vehicle's site has set up. */
export function usePaymentOptions(vehicle: Vehicle) {
  const site = useSiteOf(vehicle);
  const { currency } = useProfile().organisation;
  const { cardsEnabled, tipsEnabled, cashRoundingMinor } = site ?? NO_PAYMENT_OPTIONS;
  return {
    cardsEnabled,
    tipsEnabled,
    cashRoundingMinor,
    hasPayee: usablePayee(site?.payee ?? null, currency) !== null,
  };
}
