import { describeCar, type KnownCar, platesToOffer } from '@keystand/shared';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { TapShield } from '@/components/tap-shield';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles, useTheme } from '@/theme';
import type { ClaimForm } from './claim-values';
import { useKnownCars } from './known-cars';
import { PlateCrop } from './plate-crop';
import type { PhotoReading } from './use-plate-reading';

interface ReadingRowProps {
  form: ClaimForm;
  reading: PhotoReading | undefined;
  isReading: boolean;
  onPick: (car: KnownCar | { plate: string }) => void;
}

/** What the photo says of the plate. Its height is fixed, so that an answer moves nothing however late it comes. */
export function ReadingRow({ form, reading, isReading, onPick }: ReadingRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours, size, textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [plate, photos, brought] = useWatch({ control: form.control, name: ['plate', 'photos', 'brought'] });

  function words() {
    if (isReading) return <Hint text={t('claim.reading.busy')} />;
    if (brought) return <ReturningCar form={form} />;
    if (reading) return <Hint text={t('claim.reading.check')} />;
    return <Hint text={t(photos.length > 0 ? 'claim.reading.none' : 'claim.reading.ahead')} />;
  }

  function picture() {
    if (reading) return <PlateCrop reading={reading} />;
    if (isReading) return <ActivityIndicator aria-hidden color={colours.muted} />;
    return <Icon name={brought ? 'time-outline' : 'scan-outline'} colour="muted" size={20} />;
  }

  return (
    <View style={[styles.row, { height: size.touch * Math.max(1, textScale * fontScale) }]}>
      {picture()}
      {reading && !plate ? (
        <Offers reading={reading} onPick={onPick} />
      ) : (
        <View aria-live="polite" style={styles.rest}>
          {words()}
        </View>
      )}
    </View>
  );
}

const Hint = ({ text }: { text: string }) => (
  <Text variant="caption" colour="muted" numberOfLines={2}>
    {text}
  </Text>
);

function ReturningCar({ form: { control } }: { form: ClaimForm }) {
  const { t } = useTranslation();
  const [make, colour, customerType, visitorName, employee] = useWatch({
    control,
    name: ['make', 'colour', 'customerType', 'visitorName', 'knownEmployee'],
  });
  const name = customerType === 'visitor' ? visitorName : employee?.name;
  return (
    <>
      {!!name && (
        <Text variant="label" tone="success" numberOfLines={1}>
          {name}
        </Text>
      )}
      <Text variant="caption" colour="muted" numberOfLines={1}>
        {joined([t('claim.returning'), describeCar({ make, colour }, t)])}
      </Text>
    </>
  );
}

function Offers({ reading, onPick }: { reading: PhotoReading } & Pick<ReadingRowProps, 'onPick'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offers = platesToOffer(useKnownCars(), reading.readings);
  return (
    <View role="group" aria-label={t('claim.reading.offers')} style={styles.rest}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.offers}
      >
        {offers.map((car) => (
          <Chip
            key={car.plate}
            icon={'seenAt' in car ? 'time-outline' : undefined}
            label={car.plate}
            onPress={() => onPick(car)}
            style={styles.offer}
          />
        ))}
      </ScrollView>
      <TapShield />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: -space.xs },
  rest: { flex: 1 },
  offers: { gap: space.xxs },
  offer: { maxWidth: 240, paddingHorizontal: space.xs },
}));
