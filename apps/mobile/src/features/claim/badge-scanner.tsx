import { type BarcodeScanningResult, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { NightLayer } from '@/features/evidence/night-layer';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { prepareScanner } from './scanner-engine';
import { Viewfinder } from './viewfinder';

type Phase = 'starting' | 'aiming' | 'checking' | 'notFound' | 'unchecked' | 'cameraFailed';

interface BadgeScannerProps<Found> {
  /** Resolves to null where nobody holds the badge, and rejects where that cannot be known. */
  lookUp: (payload: string) => Promise<Found | null>;
  onFound: (found: Found) => void;
  onManual: () => void;
  onClose: () => void;
}

export function BadgeScanner<Found>({ lookUp, onFound, onManual, onClose }: BadgeScannerProps<Found>) {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<Phase>('starting');
  const [torch, setTorch] = useState(false);
  // The camera reports a code many times a second, and an answer may arrive after the scanner has closed.
  const scan = useRef<'free' | 'taken' | 'closed'>('free');

  useEffect(() => {
    if (phase !== 'starting') return;
    scan.current = 'free';
    prepareScanner().then(
      () => setPhase('aiming'),
      () => setPhase('cameraFailed'),
    );
  }, [phase]);
  useEffect(() => () => void (scan.current = 'closed'), []);

  async function check({ raw, data }: BarcodeScanningResult) {
    if (scan.current !== 'free') return;
    scan.current = 'taken';
    setPhase('checking');
    // On Android `data` is a display value, and the badge's own text is in `raw`.
    const found = await lookUp(raw ?? data).catch(() => undefined);
    if (scan.current !== 'taken') return;
    if (found) {
      haptics.light();
      return onFound(found);
    }
    haptics.alert();
    setPhase(found === null ? 'notFound' : 'unchecked');
  }

  const hasFailed = phase === 'notFound' || phase === 'unchecked' || phase === 'cameraFailed';
  const footer = hasFailed ? (
    <Card>
      <Notice
        kind="error"
        title={t(phase === 'notFound' ? 'errors.employee_not_found' : `claim.scan.${phase}`)}
        message={t(`claim.scan.${phase}Hint`)}
      />
      <Button label={t('claim.scan.manual')} onPress={onManual} />
      <Button variant="secondary" label={t('claim.scan.again')} onPress={() => setPhase('starting')} />
    </Card>
  ) : (
    <>
      <Text role="status" variant="secondary" colour="onNight" align="center">
        {t(phase === 'checking' ? 'claim.scan.checking' : 'claim.scan.aim')}
      </Text>
      <Button variant="secondary" label={t('claim.scan.manual')} onPress={onManual} />
    </>
  );

  return (
    <NightLayer
      title={t('claim.scan.title')}
      onClose={onClose}
      footer={footer}
      action={
        <IconButton
          variant={torch ? 'primary' : 'overlay'}
          icon="flashlight-outline"
          label={t(torch ? 'claim.scan.torchOff' : 'claim.scan.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      }
    >
      {phase !== 'starting' && phase !== 'cameraFailed' && (
        <CameraView
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={check}
          onMountError={() => setPhase('cameraFailed')}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Viewfinder />
    </NightLayer>
  );
}
