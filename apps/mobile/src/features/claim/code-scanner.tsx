import { type BarcodeScanningResult, CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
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

/** Why a code led nowhere. */
interface Miss {
  title: string;
  message: string;
  action?: ReactNode;
}
export type Reading<Found> = { found: Found } | Miss;

interface CodeScannerProps<Found> {
  words: Record<'title' | 'aim' | 'checking' | 'manual', string>;
  /** It never rejects. */
  lookUp: (payload: string) => Promise<Reading<Found>>;
  onFound: (found: Found) => void;
  onManual: () => void;
  onClose: () => void;
}

export function CodeScanner<Found>({ words, lookUp, onFound, onManual, onClose }: CodeScannerProps<Found>) {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<'starting' | 'aiming' | 'checking' | 'cameraFailed' | Miss>('starting');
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
    // On Android `data` is a display value, and the code's own text is in `raw`.
    const reading = await lookUp(raw ?? data);
    if (scan.current !== 'taken') return;
    if ('found' in reading) {
      haptics.light();
      return onFound(reading.found);
    }
    haptics.alert();
    setPhase(reading);
  }

  const miss =
    phase === 'cameraFailed'
      ? { title: t('claim.scan.cameraFailed'), message: t('claim.scan.cameraFailedHint') }
      : typeof phase === 'object' && phase;
  const footer = miss ? (
    <Card>
      <Notice kind="error" {...miss} />
      <Button label={words.manual} onPress={onManual} />
      <Button variant="secondary" label={t('claim.scan.again')} onPress={() => setPhase('starting')} />
    </Card>
  ) : (
    <>
      <Text role="status" variant="secondary" colour="onNight" align="center">
        {phase === 'checking' ? words.checking : words.aim}
      </Text>
      <Button variant="secondary" label={words.manual} onPress={onManual} />
    </>
  );

  return (
    <NightLayer
      title={words.title}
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
