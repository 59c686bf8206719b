import { type ExportFormat, exportFormats, exportMedia } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { shareFile } from '@/lib/print';
import { toast } from '@/lib/toast';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

/** Years of a busy site take longer than an ordinary request may. */
const timeoutMs = 120_000;

const icons = { xlsx: 'grid-outline', csv: 'document-text-outline' } as const;

interface ExportButtonProps {
  /** Gives the file's name, without an extension. */
  name: () => string;
  load: (format: ExportFormat, options: { timeoutMs: number }) => Promise<ArrayBuffer>;
  /** Where a screen has more than one. */
  label?: string;
  disabled?: boolean;
  onExported?: () => unknown;
}

/** Asks for a format, and then shares the file on a phone or saves it in a browser. */
export function ExportButton({ name, load, label, disabled, onExported }: ExportButtonProps) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const exporting = useMutation({
    mutationFn: async (format: ExportFormat) =>
      shareFile(`${name()}.${format}`, await load(format, { timeoutMs }), exportMedia[format]),
    onSuccess: () => void onExported?.(),
    onError: (error) => toast(errorText(error), 'error'),
  });

  return (
    <>
      <IconButton
        icon={exporting.isPending ? 'hourglass-outline' : 'download-outline'}
        label={label ?? t('exporting.title')}
        disabled={disabled || exporting.isPending}
        onPress={() => setChoosing(true)}
      />
      <Sheet open={choosing} onClose={() => setChoosing(false)} title={label ?? t('exporting.title')}>
        <View>
          {exportFormats.map((format) => (
            <ListRow
              key={format}
              icon={icons[format]}
              title={t(`exporting.format.${format}`)}
              subtitle={t(`exporting.hint.${format}`)}
              onPress={() => {
                setChoosing(false);
                exporting.mutate(format);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
