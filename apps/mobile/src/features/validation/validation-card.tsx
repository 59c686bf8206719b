import { canDo, coverText, type Validation, validationObstacle, type Vehicle } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { PickerSheet } from '@/components/picker-sheet';
import { errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { type Command, submitCommand } from '@/lib/queue';
import { useUser } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { CreditSheet } from './credit-sheet';
import { useSponsors } from './use-sponsors';

const useSend = (vehicle: Vehicle) =>
  useMutation({
    mutationFn: (command: Command) => submitCommand(vehicle, command),
    onSuccess: () => haptics.light(),
    onError: (error) => toast(errorText(error), 'error'),
  });

/** The tenant that pays for a stay, or the way to pick one. A site with no tenants gets nothing. */
export function ValidationCard({ vehicle, now }: { vehicle: Vehicle; now: string }) {
  if (vehicle.validation) return <Validated vehicle={vehicle} validation={vehicle.validation} />;
  return validationObstacle(vehicle, now) ? null : <TenantPicker vehicle={vehicle} />;
}

function TenantPicker({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const options = useSponsors(vehicle.siteId);
  const send = useSend(vehicle);
  const [open, setOpen] = useState(false);
  if (options.length === 0) return null;

  function pick(tenantId: string) {
    const sponsor = options.find(({ value }) => value === tenantId)?.sponsor;
    if (sponsor) send.mutate({ action: 'validate', sponsor });
  }

  return (
    <>
      <Card divided>
        <ListRow
          icon="storefront-outline"
          title={t('tenants.validate')}
          disabled={send.isPending}
          onPress={() => setOpen(true)}
        />
      </Card>
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('tenants.validate')}
        options={options}
        value={null}
        onChange={pick}
      />
    </>
  );
}

function Validated({ vehicle, validation }: { vehicle: Vehicle; validation: Validation }) {
  const { tenantId, tenantName, cover, by, billedMinor } = validation;
  const { t } = useTranslation();
  const { money } = useFormat();
  const user = useUser();
  const send = useSend(vehicle);
  const [crediting, setCrediting] = useState(false);

  async function takeOff() {
    const isMeant = await confirm({
      title: t('tenants.takeOffQuestion', { tenantName }),
      message: t('tenants.takeOffHint'),
      confirmLabel: t('tenants.takeOff'),
    });
    if (isMeant) send.mutate({ action: 'remove_validation', tenantId });
  }

  const look = { compact: true, variant: 'secondary' } as const;
  const action = canDo(user, 'remove_validation', vehicle) ? (
    <Button {...look} label={t('tenants.takeOff')} busy={send.isPending} onPress={takeOff} />
  ) : (
    user.role === 'manager' &&
    billedMinor > 0 && <Button {...look} label={t('tenants.credit')} onPress={() => setCrediting(true)} />
  );

  return (
    <>
      <Notice
        icon="storefront-outline"
        title={tenantName}
        message={joined([coverText(cover, t, money, vehicle.tariff), t(`tenants.validatedBy.${by}`)])}
        action={action}
      />
      {/* Where a reply is lost, or a colleague was first, the credit still arrives with the stay. */}
      {crediting && billedMinor > 0 && (
        <CreditSheet vehicleId={vehicle.id} validation={validation} onClose={() => setCrediting(false)} />
      )}
    </>
  );
}
