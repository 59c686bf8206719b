import { customerName, type VehicleDetail } from '@keystand/shared';
import { openURL } from 'expo-linking';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { ValueRow } from '@/components/value-row';
import { useSiteOf } from '@/features/vehicle/use-site-of';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';

export function DetailsSection({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const site = useSiteOf(vehicle);
  const { dateTime } = useFormat(site?.timezone);
  const service = site?.services.find(({ id }) => id === vehicle.serviceId);
  const phone = vehicle.visitorPhone;

  const rows = [
    [t(`terms.customerType.${vehicle.customerType}`), customerName(vehicle)],
    [t('vehicle.field.employeeCode'), vehicle.employeeCode],
    [t('vehicle.field.employeeCompany'), vehicle.employeeCompany],
    [t('vehicle.service'), joined([site?.name, service?.name], ' – ')],
    [t('vehicle.arrived'), dateTime(vehicle.claimedAt)],
    [t('vehicle.left'), vehicle.handedOverAt && dateTime(vehicle.handedOverAt)],
  ] as const;

  const call = () =>
    openURL(`tel:${phone?.replace(/[^\d+]/g, '')}`).catch(() => toast(t('vehicle.cannotCall'), 'error'));

  return (
    <Section title={t('vehicle.section.details')}>
      <Card>
        {rows.map(([label, value]) => !!value && <ValueRow key={label} label={label} value={value} />)}
        {!!phone && (
          <Button
            compact
            variant="secondary"
            icon="call-outline"
            label={t('vehicle.call', { phone })}
            onPress={call}
          />
        )}
      </Card>
    </Section>
  );
}
