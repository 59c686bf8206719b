import { useTranslation } from '@/lib/i18n';
import { CodeScanner, type Reading } from './code-scanner';

interface BadgeScannerProps<Found> {
  /** Resolves to null where nobody holds the badge, and rejects where that cannot be known. */
  lookUp: (payload: string) => Promise<Found | null>;
  onFound: (found: Found) => void;
  onManual: () => void;
  onClose: () => void;
}

export function BadgeScanner<Found>({ lookUp, ...scanner }: BadgeScannerProps<Found>) {
  const { t } = useTranslation();
  const words = {
    title: t('claim.scan.title'),
    aim: t('claim.scan.aim'),
    checking: t('claim.scan.checking'),
    manual: t('claim.scan.manual'),
  };
  const read = (payload: string): Promise<Reading<Found>> =>
    lookUp(payload).then(
      (found) =>
        found ? { found } : { title: t('errors.employee_not_found'), message: t('claim.scan.notFoundHint') },
      () => ({ title: t('claim.scan.unchecked'), message: t('claim.scan.uncheckedHint') }),
    );
  return <CodeScanner words={words} lookUp={read} {...scanner} />;
}
