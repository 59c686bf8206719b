import { readableNotation } from '@keystand/shared';
import { useFormat } from '@/lib/use-format';

export function useNotation() {
  const { currency, locale } = useFormat();
  const notation = readableNotation(currency, locale);
  return {
    ...notation,
    locale,
    share: (share: number) => share.toLocaleString(locale, { style: 'percent', maximumSignificantDigits: 2 }),
    /** For a plural message: `count` picks its form, and `number` is what it shows. */
    plural: (count: number) => ({ count, number: notation.count(count) }),
  };
}
