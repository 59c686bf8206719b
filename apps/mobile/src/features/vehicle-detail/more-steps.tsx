import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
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
        <View>
          {steps.map((step) => (
            <ListRow
              key={step}
              icon={stepIcons[step]}
              title={t(`vehicle.action.${step}`)}
              aria-label={t(`vehicle.action.${step}`)}
              onPress={() => pick(step)}
            />
          ))}
        </View>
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
