import { type KnownCar, MAX_PHOTOS_PER_STAGE } from '@keystand/shared';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Field } from '@/components/field';
import { Notice } from '@/components/notice';
import type { CameraAccess } from '@/features/evidence/camera-access';
import type { useTakePhoto } from '@/features/evidence/use-take-photo';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useStand } from '@/lib/session';
import { makeStyles } from '@/theme';
import { BadgeScanner } from './badge-scanner';
import { bringCar, keepCustomer } from './bring-car';
import { CaptureTile } from './capture-tile';
import { type ClaimForm, fillEmployee } from './claim-values';
import { employeeWithBadge } from './directory';
import { DraftPhotos } from './draft-photos';
import { KnownCarList } from './known-car-list';
import { useKnownCars } from './known-cars';

interface CaptureProps {
  form: ClaimForm;
  access: CameraAccess;
  camera: ReturnType<typeof useTakePhoto>;
  onManualEntry: () => void;
}

/** What the camera brings to a claim: the car's photos and the employee's badge. */
export function Capture({ form, access, camera, onManualEntry }: CaptureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { site, service } = useStand();
  const takesEmployees = service.customerTypes.includes('employee');
  const [scanning, setScanning] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const { value: photos, onChange: setPhotos } = field;

  async function openScanner() {
    Keyboard.dismiss();
    setScanning(await access.askToScan());
  }

  return (
    <>
      <Field
        hideLabel
        label={t('evidence.title')}
        error={fieldState.error?.message}
        hint={photos.length >= MAX_PHOTOS_PER_STAGE ? t('claim.photosFull') : undefined}
      >
        <View style={styles.tiles}>
          <DraftPhotos photos={photos} onChange={setPhotos} />
          <CaptureTile
            icon="camera-outline"
            label={t(photos.length > 0 ? 'evidence.addPhoto' : 'evidence.takePhoto')}
            tone={fieldState.error ? 'danger' : 'accent'}
            busy={camera.busy}
            disabled={photos.length >= MAX_PHOTOS_PER_STAGE}
            onPress={camera.take}
          />
          {takesEmployees && (
            <CaptureTile
              icon="qr-code-outline"
              label={t('claim.scan.open')}
              tone="indigo"
              onPress={openScanner}
            />
          )}
        </View>
      </Field>
      <Notice kind="error" message={camera.failure} />
      <Recognised form={form} onCarPicked={photos.length === 0 ? camera.take : undefined} />
      {scanning && (
        <BadgeScanner
          lookUp={(payload) => employeeWithBadge(site.orgId, payload)}
          onClose={() => setScanning(false)}
          onFound={(employee) => {
            setScanning(false);
            fillEmployee(form, { ...employee, scanned: true });
            keepCustomer(form);
          }}
          onManual={() => {
            setScanning(false);
            onManualEntry();
          }}
        />
      )}
    </>
  );
}

/** Says whose badge or id was recognised, and offers their last car. Taking the offer opens the camera too. */
function Recognised({ form, onCarPicked }: { form: ClaimForm; onCarPicked?: () => unknown }) {
  const { t } = useTranslation();
  const cars = useKnownCars();
  const [employee, customerType, plate, brought] = useWatch({
    control: form.control,
    name: ['knownEmployee', 'customerType', 'plate', 'brought'],
  });
  if (!employee || customerType !== 'employee' || brought?.fields.knownEmployee?.id === employee.id)
    return null;
  const lastCar = plate === '' && cars.find(({ employeeId }) => employeeId === employee.id);

  function pick(car: KnownCar) {
    bringCar(form, car, []);
    onCarPicked?.();
  }

  return (
    <>
      <Notice kind="success" icon="id-card-outline" message={joined([employee.name, employee.company])} />
      <KnownCarList
        label={t(onCarPicked ? 'claim.lastCarAndPhoto' : 'claim.lastCar')}
        icon={onCarPicked ? 'camera-outline' : 'time-outline'}
        cars={lastCar ? [lastCar] : []}
        onPick={pick}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
