import { useState } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { TextField } from '@/components/text-field';
import { BadgeScanner } from '@/features/claim/badge-scanner';
import { useCameraAccess } from '@/features/evidence/camera-access';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';

interface ExistingBadgeFieldProps {
  value: string | null | undefined;
  onChange: (payload: string) => void;
  error?: string;
  hint: string;
}

export function ExistingBadgeField({ value, onChange, ...notes }: ExistingBadgeFieldProps) {
  const { t } = useTranslation();
  const camera = useCameraAccess();
  const [isScanning, setScanning] = useState(false);
  const close = () => setScanning(false);

  async function scan() {
    Keyboard.dismiss();
    if (await camera.askToScan()) setScanning(true);
    else toast(t('admin.badges.noCamera'), 'error');
  }

  return (
    <>
      <TextField
        {...notes}
        label={t('admin.badges.existing')}
        value={value ?? ''}
        onChangeText={onChange}
        autoCapitalize="none"
        trailing={
          <IconButton
            icon="scan-outline"
            variant="plain"
            colour="link"
            label={t('claim.scan.open')}
            onPress={scan}
          />
        }
      />
      {isScanning && (
        <BadgeScanner
          lookUp={async (payload) => payload}
          onFound={(payload) => {
            onChange(payload);
            close();
          }}
          onManual={close}
          onClose={close}
        />
      )}
    </>
  );
}
