import { customerName, describeCar, type KnownCar } from '@keystand/shared';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';

interface KnownCarListProps {
  label: string;
  icon: IconName;
  cars: KnownCar[];
  onPick: (car: KnownCar) => void;
}

export function KnownCarList({ label, icon, cars, onPick }: KnownCarListProps) {
  const { t } = useTranslation();
  if (cars.length === 0) return null;
  return (
    <Field label={label}>
      <Card divided role="group" aria-label={label}>
        {cars.map((car) => (
          <ListRow
            key={car.plateKey}
            icon={icon}
            title={car.plate}
            subtitle={joined([describeCar(car, t), customerName(car)])}
            onPress={() => onPick(car)}
          />
        ))}
      </Card>
    </Field>
  );
}
