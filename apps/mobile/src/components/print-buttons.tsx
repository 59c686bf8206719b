import { Html, html, salesHtml, type SalesPaper } from '@keystand/shared';
import { toString as renderQrCode } from 'qrcode';
import { View } from 'react-native';
import { serverNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { printHtml, shareHtmlAsPdf } from '@/lib/print';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { Button } from './button';

interface PrintButtonsProps {
  paper: SalesPaper;
  timezone: string;
  /** Printed as a QR at the foot. */
  link?: string | null;
  compact?: boolean;
}

export function PrintButtons({ paper, timezone, link, compact }: PrintButtonsProps) {
  const { t } = useTranslation();
  const { dateTime, language } = useFormat(timezone);
  const styles = useStyles();

  /** Payments are listed as they stand, so a copy says when it was made. */
  async function copy() {
    const code = link && new Html(await renderQrCode(link, { type: 'svg', margin: 2, width: 140 }));
    return salesHtml(
      paper,
      language,
      html`${code}
        <p>${t('receipt.printedAt', { moment: dateTime(serverNow()) })}</p>`,
    );
  }
  const print = () =>
    copy()
      .then((page) => printHtml(page, 'slip'))
      .catch(() => toast(t('receipt.printFailed'), 'error'));
  const share = () =>
    copy()
      .then((page) => shareHtmlAsPdf(page, paper.name, 'slip'))
      .catch(() => toast(t('receipt.shareFailed'), 'error'));

  const look = { variant: 'secondary', compact, style: styles.fill } as const;
  return (
    <View style={styles.row}>
      <Button {...look} label={t('common.print')} icon="print-outline" onPress={print} />
      <Button {...look} label={t('common.share')} icon="share-outline" onPress={share} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fill: { flexGrow: 1, minWidth: '45%' },
}));
