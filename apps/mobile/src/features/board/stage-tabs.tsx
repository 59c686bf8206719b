import { openStates, type OpenState } from '@keystand/shared';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { isLeftOverADay, isOverdue, TICK_MS } from '@/features/vehicle/waiting';
import { useNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles, stageTones, useTheme } from '@/theme';
import type { Stages } from './arrange';

interface StageTabsProps {
  stages: Stages;
  value: OpenState;
  onChange: (stage: OpenState) => void;
}

export function StageTabs({ stages, value, onChange }: StageTabsProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  const now = useNow(TICK_MS);

  // Large text makes the tabs wider than a phone.
  const scroller = useRef<ScrollView>(null);
  function reveal(state: OpenState) {
    if (state === 'release_requested') scroller.current?.scrollToEnd({ animated: false });
    if (state === 'claimed') scroller.current?.scrollTo({ x: 0, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={() => reveal(value)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={t('board.stages')} style={styles.tabs}>
        {openStates.map((state) => {
          const label = t(`terms.state.${state}`);
          const paid = stages[state].filter((vehicle) => vehicle.stillToArrive).length;
          const count = String(stages[state].length - paid);
          const leftOver = stages[state].filter((vehicle) => isLeftOverADay(vehicle, now)).length;
          const overdue = stages[state].filter((vehicle) => isOverdue(vehicle, now)).length;
          const selected = state === value;
          const tint = tints[stageTones[state]];
          const tone = selected ? stageTones[state] : undefined;
          return (
            <Touchable
              key={state}
              role="tab"
              aria-selected={selected}
              aria-label={joined(
                [
                  label,
                  count,
                  paid > 0 && t('checkOut.queue.paidToArrive', { count: paid }),
                  overdue > 0 && t('board.overdueCount', { count: overdue }),
                  leftOver > 0 && t('checkOut.overADayCount', { count: leftOver }),
                ],
                ', ',
              )}
              onPress={() => {
                reveal(state);
                onChange(state);
              }}
              style={[styles.tab, selected && { backgroundColor: tint.background, borderColor: tint.solid }]}
            >
              <View style={styles.count}>
                <Text variant="heading" tone={tone}>
                  {count}
                </Text>
                {paid > 0 && <Text variant="tag" colour="muted" tone={tone}>{`+${paid}`}</Text>}
                {leftOver > 0 && <Icon name="moon" colour="warning" size={14} />}
                {overdue > 0 && <Icon name="alarm" colour="danger" size={18} />}
              </View>
              <Text variant="tag" colour="muted" tone={tone}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: space.md },
  tabs: {
    flexGrow: 1,
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.card - 4,
    borderWidth: 1.5,
    borderColor: colours.card,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
}));
