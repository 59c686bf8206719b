import { customerName, type GuestStay } from '@keystand/shared';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';

interface StayRowProps {
  stay: GuestStay;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function StayRow({ stay, checked, onChange }: StayRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dateTime } = useFormat(stay.timezone);
  const { heldBack, photoCount: count } = stay;
  const tick = checked ? 'checkbox' : 'square-outline';

  const card = (
    <Card style={styles.card}>
      <Icon
        name={heldBack ? 'lock-closed-outline' : tick}
        colour={checked ? 'accent' : 'control'}
        size={26}
      />
      <View style={styles.words}>
        <Text variant="strong">{stay.plate}</Text>
        <Text variant="secondary">{joined([customerName(stay), stay.visitorPhone], ' · ')}</Text>
        <Text variant="caption" colour="muted">
          {joined(
            [stay.siteName, dateTime(stay.claimedAt), count > 0 && t('erasure.photos', { count })],
            ' · ',
          )}
        </Text>
        {heldBack && (
          <Text variant="secondary" colour="warning">
            {t(`erasure.heldBack.${heldBack}`)}
          </Text>
        )}
      </View>
    </Card>
  );
  if (heldBack) return card;
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      {card}
    </Touchable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs, paddingVertical: space.sm },
  words: { flex: 1 },
}));
