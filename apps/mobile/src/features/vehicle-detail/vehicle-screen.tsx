import { Screen } from '@/components/screen';
import { useTranslation } from '@/lib/i18n';
import { VehicleDetail, type FrameProps } from './vehicle-detail';

function ScreenFrame(props: FrameProps) {
  const { t } = useTranslation();
  return <Screen title={t('vehicle.title')} {...props} />;
}

export function VehicleScreen({ id }: { id: string }) {
  return <VehicleDetail id={id} Frame={ScreenFrame} />;
}
