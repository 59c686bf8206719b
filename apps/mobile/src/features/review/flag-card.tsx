import { keyFlagKinds, nameOrDeleted, type FlagKind, type ReviewItem } from '@keystand/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import type { IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { KeyFinding } from '@/features/key-check/key-finding';
import { useVehicleDetail } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles, type Tone } from '@/theme';
import { FlagCars } from './flag-cars';
import { ItemCard, useItemAction } from './item-card';
import { NeverArrivedButton } from './never-arrived-button';
import { isAboutBalance, useFlagWords } from './use-flag-words';

/** Red where money is wrong, orange where it wants checking, and cool colours where none is at stake. */
const looks: Record<FlagKind, { name: IconName; tone: Tone }> = {
  refund_due: { name: 'return-down-back-outline', tone: 'danger' },
  unpaid: { name: 'wallet-outline', tone: 'danger' },
  not_on_statement: { name: 'document-text-outline', tone: 'danger' },
  unmatched_deposit: { name: 'help-outline', tone: 'warning' },
  wrong_amount: { name: 'alert-outline', tone: 'danger' },
  drawer_difference: { name: 'cash-outline', tone: 'danger' },
  terminal_difference: { name: 'card-outline', tone: 'danger' },
  skip: { name: 'play-skip-forward-outline', tone: 'warning' },
  manual_qr: { name: 'qr-code-outline', tone: 'warning' },
  late_qr: { name: 'time-outline', tone: 'warning' },
  card_not_enabled: { name: 'card-outline', tone: 'warning' },
  tip_not_enabled: { name: 'heart-outline', tone: 'warning' },
  offline_cash_differs: { name: 'cloud-offline-outline', tone: 'warning' },
  price_changed: { name: 'pricetag-outline', tone: 'warning' },
  late_handovers: { name: 'cloud-offline-outline', tone: 'warning' },
  second_car: { name: 'id-card-outline', tone: 'warning' },
  another_car: { name: 'swap-horizontal-outline', tone: 'warning' },
  float_changed: { name: 'cash-outline', tone: 'warning' },
  unverified_employee: { name: 'id-card-outline', tone: 'indigo' },
  photo_missing: { name: 'camera-outline', tone: 'indigo' },
  clock_jump: { name: 'time-outline', tone: 'neutral' },
  old_claim: { name: 'hourglass-outline', tone: 'neutral' },
  left_site: { name: 'business-outline', tone: 'neutral' },
  key_missing: { name: 'key-outline', tone: 'danger' },
  key_extra: { name: 'key-outline', tone: 'danger' },
  key_overdue: { name: 'key-outline', tone: 'warning' },
  no_proof: { name: 'id-card-outline', tone: 'warning' },
  complaint: { name: 'chatbox-ellipses-outline', tone: 'warning' },
  tenant_over_limit: { name: 'speedometer-outline', tone: 'warning' },
  validation_refused: { name: 'storefront-outline', tone: 'warning' },
  validation_queried: { name: 'help-circle-outline', tone: 'warning' },
  sent_for_author: { name: 'people-outline', tone: 'neutral' },
};

function subjectOf({ kind, vehicleId, cashUpId }: ReviewItem) {
  if (cashUpId) return { label: 'review.openCashUp', href: `/cash-up/${cashUpId}` } as const;
  if (!vehicleId) return undefined;
  if (isAboutBalance(kind))
    return { label: 'review.openReceipt', href: `/vehicle/${vehicleId}/receipt` } as const;
  return { label: 'review.openVehicle', href: `/vehicle/${vehicleId}` } as const;
}

export const isClosable = ({ closedAt, forAnotherManager }: ReviewItem) => !closedAt && !forAnotherManager;

interface FlagCardProps {
  item: ReviewItem;
  /** Left out unless several are being selected. */
  selected?: boolean;
  /** Picks it to be closed. */
  onPick: (item: ReviewItem) => void;
}

export function FlagCard({ item, selected, onPick }: FlagCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dateTime } = useFormat(item.timezone);
  const { title, sum, what, balance, evidence } = useFlagWords(item);
  const { vehicle, closedAt } = item;
  const subject = subjectOf(item);
  const action = useItemAction();
  const closedByItself = keyFlagKinds.includes(item.kind) ? 'keys.review.withdrawn' : 'review.settledByBank';

  const actions = (
    <>
      {subject && <Button {...action} label={t(subject.label)} onPress={() => router.push(subject.href)} />}
      {!closedAt && item.kind === 'unverified_employee' && !!vehicle?.employeeId && (
        <Button
          {...action}
          label={t('review.checkEmployee')}
          onPress={() => router.push(`/admin/employees/${vehicle.employeeId}`)}
        />
      )}
      {!closedAt && item.kind === 'not_on_statement' && !!item.paymentId && (
        <NeverArrivedButton paymentId={item.paymentId} amountMinor={item.amountMinor ?? 0} />
      )}
      {isClosable(item) &&
        (selected === undefined ? (
          <Button {...action} icon="checkmark" label={t('review.close')} onPress={() => onPick(item)} />
        ) : (
          <Chip
            role="checkbox"
            icon={selected ? 'checkbox' : 'square-outline'}
            label={t('review.select')}
            selected={selected}
            onPress={() => onPick(item)}
            style={action.style}
          />
        ))}
    </>
  );

  return (
    <ItemCard
      look={looks[item.kind]}
      title={title}
      sum={sum}
      caption={`${item.siteName} · ${dateTime(item.at)}`}
      actions={actions}
    >
      <View style={styles.words}>
        {vehicle && (
          <Text variant="label">{t('review.vehicle', { token: vehicle.token, plate: vehicle.plate })}</Text>
        )}
        <Text variant="secondary">{what}</Text>
        {(item.kind === 'key_extra' || item.kind === 'key_overdue') && <KeyFinding item={item} />}
        {item.kind === 'complaint' && !!item.vehicleId && (
          <ComplaintText vehicleId={item.vehicleId} at={item.at} />
        )}
        {!!balance && (
          <Text variant="label" colour="danger">
            {balance}
          </Text>
        )}
        {!!evidence && (
          <Text variant="secondary" colour="muted">
            {evidence}
          </Text>
        )}
      </View>
      <FlagCars item={item} />
      {!!closedAt && (
        <View style={styles.closing}>
          {!!item.closingNote && <Text variant="secondary">{item.closingNote}</Text>}
          <Text variant="caption" colour="muted">
            {t(item.closedBy ? 'review.closedBy' : closedByItself, {
              name: nameOrDeleted(item.closedByName, t),
              moment: dateTime(closedAt),
            })}
          </Text>
          {item.own && (
            <Pill tone="warning" icon="person-outline" label={t('review.closedOwn')} style={styles.mark} />
          )}
        </View>
      )}
      {item.forAnotherManager && (
        <Text variant="caption" colour="muted">
          {t('errors.own_item')}
        </Text>
      )}
    </ItemCard>
  );
}

/** A flag holds no words: those of a complaint are on the stay's timeline. */
function ComplaintText({ vehicleId, at }: { vehicleId: string; at: string }) {
  const events = useVehicleDetail(vehicleId).vehicle?.events ?? [];
  return events
    .filter((event) => event.kind === 'complain' && event.at === at)
    .map(({ id, detail }) => (
      <Text key={id} variant="secondary" colour="muted">
        {detail.note}
      </Text>
    ));
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  words: { gap: space.xxs },
  closing: { padding: space.sm, borderRadius: radius.small, backgroundColor: colours.page },
  mark: { marginTop: space.xxs },
}));
