import {
  hasTaxDetails,
  paysForAnything,
  roles,
  usesPasses,
  type Catalogue,
  type Role,
} from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Choices } from '@/components/choices';
import type { IconName } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useSession, useUser } from '@/lib/session';
import { makeStyles, type Tone } from '@/theme';

type Topic = [name: keyof Catalogue['help']['topics'], icon: IconName, tone: Tone];

const offline: Topic = ['offline', 'cloud-offline-outline', 'neutral'];

const topics: Record<Role, Topic[]> = {
  supervisor: [
    ['claim', 'camera-outline', 'indigo'],
    ['assign', 'people-outline', 'accent'],
    ['release', 'key-outline', 'warning'],
    ['collect', 'cash-outline', 'success'],
    ['bookings', 'calendar-outline', 'indigo'],
    ['standingLink', 'link-outline', 'warning'],
    ['validate', 'storefront-outline', 'accent'],
    ['passes', 'id-card-outline', 'indigo'],
    ['skip', 'shield-checkmark-outline', 'indigo'],
    ['alreadyPaid', 'hand-left-outline', 'warning'],
    ['refund', 'return-down-back-outline', 'indigo'],
    ['company', 'business-outline', 'success'],
    ['noToken', 'id-card-outline', 'warning'],
    ['keys', 'key-outline', 'indigo'],
    ['cashUp', 'calculator-outline', 'accent'],
    offline,
  ],
  driver: [
    ['duty', 'walk-outline', 'indigo'],
    ['park', 'car-outline', 'success'],
    ['fetch', 'key-outline', 'warning'],
    ['takeJob', 'hand-left-outline', 'accent'],
    offline,
  ],
  manager: [
    ['setUp', 'business-outline', 'accent'],
    ['staff', 'people-outline', 'indigo'],
    ['pin', 'shield-checkmark-outline', 'warning'],
    ['payee', 'qr-code-outline', 'success'],
    ['review', 'file-tray-outline', 'warning'],
    ['reports', 'bar-chart-outline', 'accent'],
    ['extras', 'options-outline', 'warning'],
    ['tenants', 'storefront-outline', 'success'],
    ['monthEnd', 'calendar-outline', 'accent'],
    ['activity', 'time-outline', 'indigo'],
    ['erase', 'person-remove-outline', 'neutral'],
  ],
};

/** The topics on extras that none of the user's sites has. */
function useUnusedTopics(): Topic[0][] {
  const sites = useSession((session) => session.sites) ?? [];
  const billsTenants = sites.some(({ tenants }) => tenants?.some(paysForAnything));
  return [
    ...(billsTenants ? [] : (['validate', 'tenants', 'monthEnd'] as const)),
    ...(sites.some(usesPasses) ? [] : (['passes'] as const)),
    ...(sites.some(hasTaxDetails) ? [] : (['company'] as const)),
  ];
}

export function HelpScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [role, setRole] = useState(useUser().role);
  const unused = useUnusedTopics();
  const shown = topics[role].filter(([name]) => !unused.includes(name));
  return (
    <Screen title={t('help.title')}>
      <Choices
        segmented
        hideLabel
        label={t('help.role')}
        options={roles.map((value) => ({ value, label: t(`terms.role.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      {shown.map(([name, icon, tone]) => (
        <Card key={name}>
          <View style={styles.heading}>
            <IconCircle name={icon} tone={tone} size={40} />
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {t(`help.topics.${name}.title`)}
            </Text>
          </View>
          <Text variant="secondary" colour="muted">
            {t(`help.topics.${name}.text`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
