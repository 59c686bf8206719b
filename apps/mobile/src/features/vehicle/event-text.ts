import {
  arrivedLate,
  formatMinutes,
  MINUTE_MS,
  msBetween,
  type StateEvent,
  type Translate,
  type VehicleDetail,
} from '@keystand/shared';
import { joined } from '@/lib/joined';
import { placeAndHookText, sightingText } from './place-text';

type Stay = Pick<VehicleDetail, 'people' | 'skip'>;
type Money = (amountMinor: number) => string;

const correctableFields = [
  'token',
  'plate',
  'make',
  'colour',
  'keyHook',
  'serviceId',
  'customerType',
  'visitorName',
  'visitorPhone',
  'employeeCode',
  'employeeName',
  'employeeCompany',
] as const;

const nameOf = (userId: string | null | undefined, { people }: Stay, t: Translate) =>
  people[userId ?? ''] ?? t('terms.deletedUser');

function correctionText({ changed = [], previousToken, previousPlate }: StateEvent['detail'], t: Translate) {
  const previous: Record<string, string | undefined> = { token: previousToken, plate: previousPlate };
  const fields = correctableFields
    .filter((name) => changed.includes(name))
    .map((name) => {
      const field = t(`vehicle.field.${name}`).toLowerCase();
      return previous[name] ? t('vehicle.event.was', { field, value: previous[name] }) : field;
    });
  const corrected =
    fields.length > 0 && t('vehicle.event.corrected', { fields: [...new Set(fields)].join(', ') });
  const replaced = changed.includes('ticketSecret') && t('noToken.replace.event');
  return joined([corrected, replaced], '. ') || t('vehicle.event.correct');
}

function whatHappened(event: StateEvent, stay: Stay, t: Translate, money: Money) {
  const { kind, detail } = event;
  const driver = nameOf(event.driverId, stay, t);
  const amount = money(detail.amountMinor ?? 0);
  const tip = money(detail.tipMinor ?? 0);
  const method = detail.method ?? 'cash';
  const approver = nameOf(detail.approvedBy ?? stay.skip?.approvedBy, stay, t);
  const driven = (what: string) =>
    event.driverId && event.driverId !== event.byUserId
      ? t('vehicle.event.drivenBy', { event: what, driver })
      : what;
  switch (kind) {
    case 'claim':
      return joined([
        t(detail.stayId ? 'vehicle.event.continued' : 'vehicle.event.claim'),
        detail.badge && t(`leaks.badge.${detail.badge}`),
      ]);
    case 'cancel_release':
      return t(event.to === 'parked' ? 'vehicle.event.cancel_release' : 'vehicle.event.cancelledOutOfBay');
    case 'report_sighting':
    case 'accept_sighting':
      return driven(t(`vehicle.event.${kind}`, { sighting: sightingText(detail, t) }));
    case 'complain':
      return t('vehicle.event.complain', { note: detail.note });
    case 'name_collector':
      return joined([
        t(`noToken.event.${detail.proof ?? 'none'}`, { name: detail.collector ?? t('noToken.someone') }),
        detail.approvedBy && t('payment.correction.approved', { approver }),
        detail.note,
      ]);
    case 'assign':
      return t(event.from === 'in_route' ? 'vehicle.event.reassign' : 'vehicle.event.assign', { driver });
    case 'assign_fetcher':
      return t('vehicle.event.assign_fetcher', { driver });
    case 'request_release':
      return event.driverId
        ? t('vehicle.event.requestWithDriver', { driver })
        : t('vehicle.event.request_release');
    case 'park':
    case 'move':
      return driven(t(`vehicle.event.${kind}`, { place: placeAndHookText(detail, t) }));
    case 'correct':
      return correctionText(detail, t);
    case 'early_return':
      return t('vehicle.event.early_return', {
        reason: t(`vehicle.early.reason.${detail.reason ?? 'guest_returned'}`).toLowerCase(),
      });
    case 'payment':
      return joined(
        [
          t(`vehicle.event.${method}`, { amount }),
          !!detail.tipMinor && t('vehicle.event.withTip', { tip }),
          detail.offline && t('vehicle.event.offline'),
        ],
        ', ',
      );
    case 'refund':
      return t(`vehicle.event.refund.${method}`, { amount, approver });
    case 'change_method': {
      const from = t(`terms.settlement.${detail.previousMethod ?? method}`);
      const change = { amount, approver, from, to: t(`terms.settlement.${method}`) };
      if (detail.previousMinor === undefined) return t('vehicle.event.change_method', change);
      return joined(
        [
          t('payment.correction.event', { ...change, previous: money(detail.previousMinor) }),
          !!detail.tipMinor && t('vehicle.event.withTip', { tip }),
          t('payment.correction.approved', { approver }),
        ],
        ', ',
      );
    }
    case 'validate':
    case 'remove_validation':
    case 'void_validation':
    case 'credit_tenant':
      return t(`tenants.event.${kind}`, { tenantName: detail.tenantName, note: detail.note, amount });
    case 'tip':
      return t('vehicle.event.tip', { tip });
    case 'bank_correction':
      return t('vehicle.event.bank_correction', { amount, previous: money(detail.previousMinor ?? 0) });
    case 'skip':
      return t('vehicle.event.skip', {
        amount,
        reason: t(`terms.skipReason.${stay.skip?.reason ?? 'Other'}`),
        approver,
      });
    default:
      return t(`vehicle.event.${kind}`);
  }
}

/** An early return passes through each stage on record, but is one thing that happened. */
export const timelineOf = ({ events }: Pick<VehicleDetail, 'events'>) =>
  events.filter(({ kind, to }) => kind !== 'early_return' || to === 'release_requested');

/** A timeline event in words. */
export function eventText(event: StateEvent, stay: Stay, t: Translate, money: Money): string {
  const text = whatHappened(event, stay, t, money);
  const alsoHandedOver = event.to === 'handed_over' && event.from !== event.to && event.kind !== 'hand_over';
  return alsoHandedOver ? t('vehicle.event.andHandedOver', { event: text }) : text;
}

/** Who did it. Without signing in, a reception validates, the bank confirms or corrects, and a guest does the rest. */
export function eventAuthor({ byUserId, kind }: StateEvent, stay: Stay, t: Translate): string {
  if (byUserId) return nameOf(byUserId, stay, t);
  if (kind === 'validate') return t('tenants.reception');
  const isBanks = kind === 'payment' || kind === 'bank_correction' || kind === 'review_pass';
  return t(isBanks ? 'vehicle.by.bank' : 'vehicle.by.guest');
}

/** When the server heard of an event, if that was late. */
export function eventArrival(event: StateEvent, t: Translate, format: (moment: string) => string) {
  if (!arrivedLate(event)) return null;
  const delay = formatMinutes(Math.round(msBetween(event.at, event.recordedAt) / MINUTE_MS));
  return t('leaks.arrivedLate', { delay, moment: format(event.recordedAt) });
}
