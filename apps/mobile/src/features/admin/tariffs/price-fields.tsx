import { DAY_MINUTES, firstStep, lastStep, unitLabels } from '@keystand/shared';
import type { ComponentProps } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { type RateProps, type TariffOutput, type TariffValues, typedRate } from './tariff-form';
import { typedLength } from './typed-times';

type FieldProps = ComponentProps<typeof FormField<TariffValues, TariffOutput>>;

/** A number, with its unit beside it: the currency, unless another is named. */
export function FigureField({ unit, ...field }: FieldProps) {
  const { currency } = useFormat();
  return <FormField inputMode="decimal" unit={unit ?? currency} {...field} />;
}

function useTypedRate({ control, path }: RateProps) {
  const [firstHourMinor, perHourMinor, dailyCapMinor, flatMinor, unitMinutes, steps] = useWatch({
    control,
    name: [
      `${path}firstHourMinor`,
      `${path}perHourMinor`,
      `${path}dailyCapMinor`,
      `${path}flatMinor`,
      `${path}unitMinutes`,
      `${path}steps`,
    ],
  });
  return { firstHourMinor, perHourMinor, dailyCapMinor, flatMinor, unitMinutes, steps };
}

export const timedPrices = ['firstHourMinor', 'perHourMinor', 'dailyCapMinor'] as const;

/** Its label and hint follow the rate's unit, steps and flat price. */
export function TimedPrice({ name, ...rate }: RateProps & { name: (typeof timedPrices)[number] }) {
  const { t } = useTranslation();
  const { flatMinor, unitMinutes, steps } = useTypedRate(rate);
  const unit = typedLength.safeParse(unitMinutes).data ?? 60;
  const hasSteps = steps?.some((step) => step.upToMinutes || step.priceMinor);

  function hint() {
    if (flatMinor?.trim() || (hasSteps && name === 'firstHourMinor')) return t('prices.form.unused');
    if (name === 'perHourMinor' && hasSteps) return t('prices.form.afterSteps');
    return t(`admin.tariffs.figureHint.${name}`);
  }

  return (
    <FigureField
      control={rate.control}
      name={`${rate.path}${name}`}
      label={name === 'dailyCapMinor' ? t(`admin.tariffs.figure.${name}`) : unitLabels(unit, t)[name]}
      hint={hint()}
    />
  );
}

export function FlatPrice({ control, path }: RateProps) {
  const { t } = useTranslation();
  return (
    <FigureField
      control={control}
      name={`${path}flatMinor`}
      label={t('prices.form.flat')}
      hint={t('prices.form.flatHint')}
    />
  );
}

export function UnitField({ control, path }: RateProps) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name={`${path}unitMinutes`}
      label={t('prices.form.unit')}
      hint={t('prices.form.unitHint')}
      placeholder="1 h"
      autoCapitalize="none"
    />
  );
}

/** Such a cap is allowed, but is more often a slip than meant. */
export function LowCapNotice(props: RateProps) {
  const { t } = useTranslation();
  const { currency, money } = useFormat();
  const rate = typedRate(currency).safeParse(useTypedRate(props)).data;
  if (!rate?.dailyCapMinor || rate.flatMinor !== null) return null;

  const [isFirstCut, isLastCut] = [firstStep(rate), lastStep(rate)].map(
    ({ upToMinutes, priceMinor }) => priceMinor > rate.dailyCapMinor * Math.ceil(upToMinutes / DAY_MINUTES),
  );
  if (!isFirstCut && !isLastCut) return null;
  const cap = money(rate.dailyCapMinor);
  return (
    <Notice
      kind="warning"
      message={t(isFirstCut ? 'prices.form.lowCap' : 'prices.form.cappedSteps', { cap })}
    />
  );
}
