import { reviewStatuses, type FlagKind, type ReviewFilter, type ReviewItem } from '@keystand/shared';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/chip';
import { Choices } from '@/components/choices';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useWidth } from '@/theme';
import { CloseSheet } from './close-sheet';
import { FlagList } from './flag-list';
import { useOpenFlags } from './use-review-count';

export function ReviewScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide } = useWidth();
  const { open = 0, kinds = [] } = useOpenFlags() ?? {};
  const [status, setStatus] = useState<ReviewFilter['status']>('open');
  const [chosenKind, setChosenKind] = useState<FlagKind>();
  const [closing, setClosing] = useState<ReviewItem>();

  // Once the last of a kind is closed its chip goes, and the list goes back to everything.
  const chips = status === 'open' && kinds.length > 1 ? [{ kind: undefined, open }, ...kinds] : [];
  const kind = chips.find((chip) => chip.kind === chosenKind)?.kind;

  return (
    <Screen title={t('review.title')} scroll={false} width={wide ? 'wide' : 'form'}>
      <View style={[styles.body, wide && styles.sideBySide]}>
        <View style={wide && styles.sidebar}>
          <Choices
            segmented
            hideLabel
            label={t('review.show')}
            options={reviewStatuses.map((value) => ({ value, label: t(`review.status.${value}`) }))}
            value={status}
            onChange={setStatus}
            style={styles.status}
          />
          {chips.length > 0 && (
            <ScrollView
              role="radiogroup"
              aria-label={t('review.kindFilter')}
              horizontal={!wide}
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.kinds}
            >
              {chips.map((chip) => (
                <Chip
                  key={chip.kind ?? 'all'}
                  role="radio"
                  label={`${chip.kind ? t(`review.kind.${chip.kind}`) : t('review.allKinds')} (${chip.open})`}
                  selected={chip.kind === kind}
                  onPress={() => setChosenKind(chip.kind)}
                  style={wide && styles.listedKind}
                />
              ))}
            </ScrollView>
          )}
        </View>
        <View style={styles.body}>
          <FlagList status={status} kind={kind} onClose={setClosing} />
        </View>
      </View>
      {closing && <CloseSheet item={closing} onClose={() => setClosing(undefined)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sidebar: { width: 340 },
  status: { marginHorizontal: space.md, marginTop: space.sm },
  kinds: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.xs },
  listedKind: { justifyContent: 'flex-start' },
}));
