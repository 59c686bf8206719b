import { openStates, type OpenState } from '@keystand/shared';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { isLeftOverADay, isOverdue, TICK_MS } from '@/features/vehicle/waiting';
import { useNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles, stageTones, typography, useTheme } from '@/theme';
import type { Stages } from './arrange';

interface StageTabsProps {
  stages: Stages;
  value: OpenState;
  onChange: (stage: OpenState) => void;
}

export function StageTabs({ stages, value, onChange }: StageTabsProps) {
  const { t } = useTranslation();
  const { cramped, tints } = useTheme();
  const styles = useStyles();
  const now = useNow(TICK_MS);

  return (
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
            onPress={() => onChange(state)}
            style={[
              styles.tab,
              state === 'release_requested' && styles.wrapping,
              selected && { backgroundColor: tint.background, borderColor: tint.solid },
            ]}
          >
            <View style={styles.count}>
              <Text variant="heading" tone={tone}>
                {count}
              </Text>
              {paid > 0 && <Text variant="tag" colour="muted" tone={tone}>{`+${paid}`}</Text>}
              {leftOver > 0 && <Icon name="moon" colour="warning" size={14} />}
              {overdue > 0 && <Icon name="alarm" colour="danger" size={18} />}
            </View>
            <Text
              variant="tag"
              colour="muted"
              tone={tone}
              align="center"
              allowFontScaling={!cramped}
              style={cramped && styles.unscaled}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  tabs: {
    marginHorizontal: space.md,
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
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: radius.card - 4,
    borderWidth: 1.5,
    borderColor: colours.card,
  },
  // All four stay in sight: the longest name takes two lines, and then the names stop growing.
  wrapping: { flexShrink: 1 },
  unscaled: typography(1).tag,
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xxs,
  },
}));
