import { hasAccess, isErased, passMoment, passStatus, type StayPass, type Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useUser } from '@/lib/session';
import { useFormat } from '@/lib/use-format';

interface PassNoticeProps {
  pass: StayPass | null;
  at: string;
  action?: ReactNode;
}

/** Whether a car is on its pass at a moment and, if it is not, why. */
export function PassNotice({ pass, at, action }: PassNoticeProps) {
  const { t } = useTranslation();
  const { day, dateTime } = useFormat();
  if (!pass) return null;

  const status = passStatus(pass, at);
  const isCovered = status === 'covered';
  const sentences = [
    t(`passes.forDesk.${status}`, { day: day(pass.lastDay), token: pass.inUseBy }),
    !isCovered && pass.until && t('passes.forDesk.freeUntil', { moment: dateTime(pass.until) }),
  ];
  return (
    <Notice
      kind={isCovered ? 'success' : 'warning'}
      icon="id-card-outline"
      title={t(`passes.status.${status}`)}
      message={joined(sentences, ' ')}
      action={action}
    />
  );
}

/** The same for a stay, with the way to its pass, where it can be renewed. */
export function StayPassNotice({ vehicle, now }: { vehicle: Vehicle; now: string }) {
  const { t } = useTranslation();
  const canOpen = hasAccess(useUser().role, 'desk') && !isErased(vehicle);
  const open = () => router.push(`/passes/${vehicle.pass?.id}`);
  const action = canOpen && <Button compact variant="secondary" label={t('passes.open')} onPress={open} />;
  return <PassNotice pass={vehicle.pass} at={passMoment(vehicle, now)} action={action} />;
}
