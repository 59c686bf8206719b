import { canChangeMethod, standingMovements, type VehicleDetail } from '@keystand/shared';

export interface CorrectionProps {
  /** The id of the ledger row that it will make, so that sending it twice makes one. */
  id: string;
  vehicle: VehicleDetail;
  obstacle: string | false;
  /** An earlier try, whose reply was lost, was recorded and differs from this one. */
  onEarlierTry: (recorded: string) => void;
  onClose: () => void;
}

export const changeableMovements = ({ ledger }: VehicleDetail) =>
  standingMovements(ledger.movements).filter(canChangeMethod);
