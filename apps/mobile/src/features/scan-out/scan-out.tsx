import type { Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { CodeScanner, type Reading } from '@/features/claim/code-scanner';
import { useCameraAccess } from '@/features/evidence/camera-access';
import { CameraDenied } from '@/features/evidence/camera-denied';
import { VehicleCard } from '@/features/vehicle/vehicle-card';
import { useTranslation } from '@/lib/i18n';
import { selectService, useSession, useStand } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { useTheme, useWidth } from '@/theme';
import { findCar, type Finding } from './find-car';

/** Below this width, at normal text size, the button leaves its word out for the search field's sake. */
const LABELLED_WIDTH = 360;

interface Cars {
  vehicles: Vehicle[];
  /** Their owner's, where there are several. */
  name?: string;
}

interface ScanOutProps {
  onCar: (vehicle: Vehicle) => unknown;
  /** The desk would rather type. */
  onSearch: () => void;
}

/** The button that reads a guest's ticket or an employee's badge, and finds their car. */
export function ScanOut({ onCar, onSearch }: ScanOutProps) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { site } = useStand();
  const sites = useSession((session) => session.sites);
  const access = useCameraAccess();
  const isLabelled = useWidth().width >= LABELLED_WIDTH * useTheme().textScale;
  const [shown, setShown] = useState<'scanner' | 'denied' | Cars>();
  const close = () => setShown(undefined);
  const title = t('checkOut.scan.title');

  async function openScanner() {
    Keyboard.dismiss();
    setShown((await access.askToScan()) ? 'scanner' : 'denied');
  }

  function pick(vehicle: Vehicle) {
    close();
    onCar(vehicle);
  }

  const wayOn = (label: string, go: () => unknown) => (
    <Button
      compact
      variant="secondary"
      label={label}
      onPress={() => {
        close();
        go();
      }}
    />
  );

  function explain(finding: Finding): Reading<Cars> {
    switch (finding.kind) {
      case 'car':
        return { found: { vehicles: [finding.vehicle] } };
      case 'severalCars':
        return { found: finding };
      case 'noCar':
        return {
          title: t('checkOut.scan.noCar', { name: finding.name }),
          message: t('checkOut.scan.noCarHint'),
        };
      case 'finished':
        return {
          title: t('checkOut.scan.finished'),
          message: t('checkOut.scan.finishedHint', { token: finding.stay.token, time: dateTime(finding.at) }),
          action:
            sites?.some(({ id }) => id === finding.stay.siteId) &&
            wayOn(t('checkOut.scan.openStay'), () => router.push(`/vehicle/${finding.stay.id}`)),
        };
      case 'elsewhere': {
        const { siteId, siteName, token } = finding.stay;
        const service = sites?.find(({ id }) => id === siteId)?.services[0];
        return {
          title: t('checkOut.scan.elsewhere', { site: siteName }),
          message: t('checkOut.scan.elsewhereHint', { token }),
          action:
            service && wayOn(t('sync.way.site', { site: siteName }), () => selectService(siteId, service.id)),
        };
      }
      case 'unknownCode':
        return { title: t('errors.employee_not_found'), message: t('checkOut.scan.unknownCode') };
      default:
        return { title: t(`checkOut.scan.${finding.kind}`), message: t(`checkOut.scan.${finding.kind}Hint`) };
    }
  }

  return (
    <>
      {isLabelled ? (
        <Button compact variant="secondary" icon="scan-outline" label={title} onPress={openScanner} />
      ) : (
        <IconButton
          variant="primary"
          icon="scan-outline"
          label={title}
          onPress={openScanner}
          style={{ alignSelf: 'center' }}
        />
      )}
      {shown === 'scanner' && (
        <CodeScanner
          words={{
            title,
            aim: t('checkOut.scan.aim'),
            checking: t('checkOut.scan.checking'),
            manual: t('checkOut.scan.search'),
          }}
          lookUp={(payload) => findCar(payload, site).then(explain)}
          onFound={(cars) => (cars.vehicles.length > 1 ? setShown(cars) : cars.vehicles.forEach(pick))}
          onManual={() => {
            close();
            onSearch();
          }}
          onClose={close}
        />
      )}
      <Sheet open={shown === 'denied' && access.denied} title={title} onClose={close}>
        <CameraDenied access={access} />
      </Sheet>
      {typeof shown === 'object' && (
        <Sheet
          open
          title={t('checkOut.scan.severalCars', { name: shown.name, count: shown.vehicles.length })}
          onClose={close}
        >
          {shown.vehicles.map((vehicle) => (
            <VehicleCard key={vehicle.id} withStage vehicle={vehicle} onPress={pick} />
          ))}
        </Sheet>
      )}
    </>
  );
}
