import { dayInZone, weekdays } from '@keystand/shared';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { MultiChoices } from '@/components/choices';
import { DateField } from '@/components/date-field';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { ToggleRow } from '@/components/toggle-row';
import { serverNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useDaySpan } from '@/lib/use-day-span';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { FieldGrid } from '../records/field-grid';
import { useFieldProps } from '../records/use-field-props';
import { FlatPrice, LowCapNotice, TimedPrice, timedPrices, UnitField } from './price-fields';
import { StepFields } from './step-fields';
import type { TariffControl } from './tariff-form';

interface OtherPriceProps {
  control: TariffControl;
  path: `otherPrices.${number}.`;
}

function ArrivalFields({ control, path }: OtherPriceProps) {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const days = useFieldProps(control, `${path}weekdays`);
  const firstDay = useFieldProps(control, `${path}firstDay`);
  const lastDay = useFieldProps(control, `${path}lastDay`);
  const startOn = useDaySpan(firstDay, lastDay, (day) => day);

  return (
    <>
      <MultiChoices
        {...days}
        label={t('prices.form.weekdays')}
        hint={t('prices.form.weekdaysHint')}
        options={weekdays.map((value) => ({ value, label: t(`prices.weekday.${value}`) }))}
      />
      <FieldGrid>
        {(['fromTime', 'untilTime'] as const).map((name) => (
          <FormField
            key={name}
            control={control}
            name={`${path}${name}`}
            label={t(`prices.form.${name}`)}
            placeholder={t('prices.form.anyTime')}
            autoCapitalize="none"
          />
        ))}
      </FieldGrid>
      <ToggleRow
        label={t('prices.form.dated')}
        value={!!firstDay.value}
        onChange={(isDated) => startOn(isDated ? dayInZone(serverNow(), timeZone) : '')}
      />
      {!!firstDay.value && (
        <FieldGrid>
          <DateField {...firstDay} label={t('prices.form.firstDay')} onChange={startOn} />
          <DateField {...lastDay} label={t('prices.form.lastDay')} />
        </FieldGrid>
      )}
    </>
  );
}

const timedFields = [...timedPrices, 'unitMinutes', 'steps'] as const;

/** Who arrives when, and what they pay. A flat price needs none of the other fields. */
export function OtherPriceCard({
  control,
  index,
  onRemove,
}: {
  control: TariffControl;
  index: number;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rate = { control, path: `otherPrices.${index}.` } as const;
  const flatMinor = useWatch({ control, name: `${rate.path}flatMinor` });
  const { errors } = useFormState({ control });
  const hasFault = timedFields.some((name) => errors.otherPrices?.[index]?.[name]);
  const isTimed = !flatMinor?.trim() || hasFault;
  const title = t('prices.form.other', { number: index + 1 });

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.heading}>
        <Text variant="strong">{title}</Text>
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('prices.form.removeOther', { number: index + 1 })}
          onPress={onRemove}
        />
      </View>
      <ArrivalFields {...rate} />
      <FlatPrice {...rate} />
      {isTimed && (
        <>
          <FieldGrid>
            {timedPrices.map((name) => (
              <TimedPrice key={name} {...rate} name={name} />
            ))}
            <UnitField {...rate} />
          </FieldGrid>
          <StepFields {...rate} />
          <LowCapNotice {...rate} />
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.xs,
    marginRight: -space.xs,
  },
}));
