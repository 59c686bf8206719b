import { reviewStatuses, type FlagKind, type ReviewFilter, type ReviewItem } from '@keystand/shared';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Choices } from '@/components/choices';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useWidth } from '@/theme';
import { AwaitingCard } from './awaiting-card';
import { CloseSheet } from './close-sheet';
import { FlagList } from './flag-list';
import { useOpenFlags } from './use-review-count';

export function ReviewScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide } = useWidth();
  const { open = 0, kinds = [], awaiting = [] } = useOpenFlags() ?? {};
  const [status, setStatus] = useState<ReviewFilter['status']>('open');
  const [chosenKind, setChosenKind] = useState<FlagKind>();
  const [closing, setClosing] = useState<ReviewItem[]>();
  const [selection, setSelection] = useState<ReviewItem[]>();
  const stopSelecting = () => setSelection(undefined);

  // Once the last of a kind is closed its chip goes, and the list goes back to everything.
  const chips =
    status === 'open' && kinds.length + awaiting.length > 1 ? [{ kind: undefined, open }, ...kinds] : [];
  const kind = chips.find((chip) => chip.kind === chosenKind)?.kind;
  const isGrouped = status === 'open' && !kind;

  return (
    <Screen
      title={t('review.title')}
      scroll={false}
      width={wide ? 'wide' : 'form'}
      action={
        status === 'open' &&
        (open > 1 || !!selection) && (
          <IconButton
            icon={selection ? 'close' : 'checkbox-outline'}
            label={t(selection ? 'review.stopSelecting' : 'review.selectSeveral')}
            onPress={() => setSelection(selection ? undefined : [])}
          />
        )
      }
      footer={
        selection && (
          <Button
            icon="checkmark"
            label={t('review.closeSelected', { count: selection.length })}
            disabled={selection.length === 0}
            onPress={() => setClosing(selection)}
          />
        )
      }
    >
      <View style={[styles.body, wide && styles.sideBySide]}>
        <View style={wide && styles.sidebar}>
          <Choices
            segmented
            hideLabel
            label={t('review.show')}
            options={reviewStatuses.map((value) => ({ value, label: t(`review.status.${value}`) }))}
            value={status}
            onChange={(chosen) => {
              setStatus(chosen);
              stopSelecting();
            }}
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
                  onPress={() => {
                    setChosenKind(chip.kind);
                    setSelection(selection && []);
                  }}
                  style={wide && styles.listedKind}
                />
              ))}
            </ScrollView>
          )}
        </View>
        <View style={styles.body}>
          <FlagList
            status={status}
            kind={kind}
            except={isGrouped ? 'manual_qr' : undefined}
            groups={(isGrouped ? awaiting : []).map((awaited) => (
              <AwaitingCard
                key={awaited.siteId}
                awaited={awaited}
                onList={() => setChosenKind('manual_qr')}
              />
            ))}
            selection={selection}
            onSelect={selection ? setSelection : setClosing}
          />
        </View>
      </View>
      {closing && (
        <CloseSheet items={closing} onSaved={stopSelecting} onClose={() => setClosing(undefined)} />
      )}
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
