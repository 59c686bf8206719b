import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { stepIcons } from '@/features/vehicle-steps/step-button';
import type { VehicleStep } from '@/features/vehicle-steps/steps';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';

interface MoreStepsProps {
  steps: VehicleStep[];
  onPick: (step: VehicleStep) => unknown;
}

const groups = ['car', 'payment', 'guest'] as const;
const paymentSteps: VehicleStep[] = ['collect', 'collect_early', 'skip', 'receipt'];
const guestSteps: VehicleStep[] = ['ticket', 'name_collector', 'replace_ticket'];
const groupOf = (step: VehicleStep) =>
  paymentSteps.includes(step) ? 'payment' : guestSteps.includes(step) ? 'guest' : 'car';

/** The steps whose names do not say when they are needed. */
const explained = ['early_return', 'continue_stay', 'name_collector', 'replace_ticket'] as const;
const isExplained = (step: VehicleStep): step is (typeof explained)[number] =>
  explained.some((name) => name === step);

/** The steps that are seldom needed, in a sheet behind one button. */
export function MoreSteps({ steps, onPick }: MoreStepsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);

  function pick(step: VehicleStep) {
    setOpen(false);
    onPick(step);
  }

  return (
    <>
      <Touchable aria-label={t('vehicle.moreActions')} onPress={() => setOpen(true)} style={styles.button}>
        <Icon name="ellipsis-horizontal" />
        <Text variant="tag" colour="muted">
          {t('board.more')}
        </Text>
      </Touchable>
      <Sheet shielded open={open} onClose={() => setOpen(false)} title={t('vehicle.moreActions')}>
        {groups.map((group) => {
          const rows = steps.filter((step) => groupOf(step) === group);
          return (
            rows.length > 0 && (
              <Section key={group} title={t(`vehicle.group.${group}`)}>
                <View>
                  {rows.map((step) => (
                    <ListRow
                      key={step}
                      icon={stepIcons[step]}
                      title={t(`vehicle.action.${step}`)}
                      subtitle={isExplained(step) ? t(`vehicle.when.${step}`) : undefined}
                      aria-label={t(`vehicle.action.${step}`)}
                      onPress={() => pick(step)}
                    />
                  ))}
                </View>
              </Section>
            )
          );
        })}
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colours, radius, size, space }) => ({
  button: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colours.border,
  },
}));
