import type { Driver } from '@keystand/shared';
import { View } from 'react-native';
import { ToggleRow } from '@/components/toggle-row';
import { errorText } from '@/lib/api';
import { setDuty } from '@/lib/board';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { toast } from '@/lib/toast';
import { makeStyles } from '@/theme';
import { countJobsElsewhere } from './other-jobs';

const toggles = ['onDuty', 'available'] as const;

export function DutyToggles({ driver, openJobs }: { driver: Driver; openJobs: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const own = useUser().id === driver.id;
  const { name } = driver;

  async function mayGoOffDuty() {
    const count = openJobs + (await countJobsElsewhere(driver.id));
    return (
      count === 0 ||
      confirm({
        title: own ? t('drivers.offDuty.titleOwn') : t('drivers.offDuty.title', { name }),
        message: t('drivers.offDuty.body', { count }),
        confirmLabel: t(own ? 'drivers.offDuty.confirmOwn' : 'drivers.offDuty.confirm'),
      })
    );
  }

  async function change(toggle: (typeof toggles)[number], value: boolean) {
    try {
      if (toggle !== 'onDuty' || value || (await mayGoOffDuty()))
        await setDuty(driver.id, { [toggle]: value });
    } catch (error) {
      toast(errorText(error), 'error');
    }
  }

  return (
    <View style={styles.toggles}>
      {toggles.map((toggle) => {
        const label = t(`drivers.${toggle}`);
        return (
          <ToggleRow
            key={toggle}
            label={label}
            aria-label={own ? label : t('drivers.toggleFor', { toggle: label, name })}
            value={driver[toggle]}
            onChange={(value) => change(toggle, value)}
            style={styles.toggle}
          />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ space, textScale }) => ({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  // Side by side, a switch after its label would read as the next label's.
  toggle: { flexDirection: 'row-reverse', flexGrow: 1, flexBasis: 138 * textScale, gap: space.xs },
}));
