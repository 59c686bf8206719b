import { nameOrDeleted, type ReviewItem } from '@keystand/shared';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { keyText } from './key-text';

/** What a check found of an extra key, for its item in Review. */
export function KeyFinding({ item: { detail, cashierName, timezone } }: { item: ReviewItem }) {
  const { t } = useTranslation();
  const { dateTime } = useFormat(timezone);
  const { handedOverAt, cashierId, otherStays = 0, ...key } = detail ?? {};
  const record = handedOverAt
    ? t(cashierId ? 'keys.review.left' : 'keys.review.leftPaid', {
        name: nameOrDeleted(cashierName, t),
        moment: dateTime(handedOverAt),
      })
    : t('keys.review.unknown');
  return (
    <>
      <Text variant="secondary" colour="muted">
        {t('keys.review.found', { key: keyText(key, t) })}
      </Text>
      <Text variant="secondary">
        {joined([record, otherStays > 0 && t('keys.review.others', { count: otherStays })], ' ')}
      </Text>
    </>
  );
}
