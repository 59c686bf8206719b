import { type ExportFormat, exportFormats, exportMedia } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { shareFile } from '@/lib/print';
import { toast } from '@/lib/toast';
import { makeStyles } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Years of a busy site take longer than an ordinary request may. */
const timeoutMs = 120_000;

const formatNames = { xlsx: 'Excel', csv: 'CSV' };

interface ExportButtonProps {
  /** Gives the file's name, without an extension. */
  name: () => string;
  load: (format: ExportFormat, options: { timeoutMs: number }) => Promise<ArrayBuffer>;
  /** Where a screen has more than one. */
  label?: string;
  onExported?: () => unknown;
}

/** Has a half for each format, which shares the file on a phone or saves it in a browser. */
export function ExportButton({ name, load, label, onExported }: ExportButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (format: ExportFormat) =>
      shareFile(`${name()}.${format}`, await load(format, { timeoutMs }), exportMedia[format]),
    onSuccess: () => void onExported?.(),
    onError: (error) => toast(errorText(error), 'error'),
  });

  return (
    <View style={styles.halves}>
      {exportFormats.map((format, index) => (
        <Touchable
          key={format}
          aria-label={t('exporting.as', {
            action: label ?? t('exporting.title'),
            format: formatNames[format],
          })}
          disabled={isPending}
          onPress={() => mutate(format)}
          style={[styles.half, index > 0 && styles.divided]}
        >
          <Icon
            name={isPending && variables === format ? 'hourglass-outline' : 'download-outline'}
            size={18}
          />
          <Text variant="tag" maxFontSizeMultiplier={1.2}>
            {formatNames[format]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, size, space }) => ({
  halves: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radius.control,
    backgroundColor: colours.page,
  },
  half: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
  },
  divided: { borderLeftWidth: 1, borderColor: colours.divider },
}));
