import { drawerVerdict } from '@keystand/shared';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

const looks = {
  balanced: { tone: 'success', icon: 'checkmark' },
  floatChanged: { tone: 'warning', icon: 'swap-vertical' },
  over: { tone: 'warning', icon: 'arrow-up' },
  short: { tone: 'danger', icon: 'arrow-down' },
} as const;

/** How a count came out, in words, a tone and an icon. */
export function useVerdict() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (differenceMinor: number, floatChangeMinor?: number) => {
    const verdict = drawerVerdict(differenceMinor, floatChangeMinor);
    return {
      ...looks[verdict],
      label: t(`cashUp.result.${verdict}`, { amount: money(Math.abs(differenceMinor)) }),
    };
  };
}
