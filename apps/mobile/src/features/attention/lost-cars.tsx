import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useTranslation } from '@/lib/i18n';
import { isCertain, type Offer, sendAgain } from '@/lib/restore';
import { LostCard } from './lost-card';
import { toastOnFailure } from './toast-on-failure';

/** Offers to send again what a restored server has lost. */
export function LostCars({ cars }: { cars: Offer[] }) {
  const { t } = useTranslation();
  const certain = cars.filter(isCertain);
  const sending = useMutation({ mutationFn: () => toastOnFailure(Promise.all(certain.map(sendAgain))) });
  return (
    <>
      <Notice kind="warning" title={t('restore.title')} message={t('restore.hint')} />
      {certain.length > 1 && (
        <Button
          label={t('restore.sendAll', { count: certain.length })}
          busy={sending.isPending}
          onPress={sending.mutate}
        />
      )}
      {cars.map((car) => (
        <LostCard key={car.vehicle.id} car={car} isOnlyOne={cars.length === 1} />
      ))}
    </>
  );
}
