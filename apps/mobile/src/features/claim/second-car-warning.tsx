import { isSamePlate } from '@keystand/shared';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/notice';
import { useBoard } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import type { ClaimForm } from './claim-values';

/** `id` is that of the form's own stay, where the board shows it. */
export function SecondCarWarning({ form, id }: { form: ClaimForm; id: string | undefined }) {
  const { t } = useTranslation();
  const { vehicles } = useBoard();
  const [employee, customerType, plate] = useWatch({
    control: form.control,
    name: ['knownEmployee', 'customerType', 'plate'],
  });
  if (!employee || customerType !== 'employee') return null;
  // The same car again has a warning of its own.
  const other = vehicles.find(
    (car) =>
      car.employeeId === employee.id && car.id !== id && !car.handedOverAt && !isSamePlate(car.plate, plate),
  );
  return (
    <Notice
      kind="warning"
      title={t('leaks.secondCar', { name: employee.name })}
      message={other && t('leaks.secondCarHint', { plate: other.plate, token: other.token })}
    />
  );
}
