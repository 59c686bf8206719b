import { MINUTE_MS, msBetween, type Photo, type Translate, type VehicleDetail } from '@keystand/shared';

export interface CaptionedPhoto {
  url: string;
  stage?: string;
  /** Who took it and, on a second line, when. */
  byline?: string;
}

const SAME_OCCASION_MS = 15 * MINUTE_MS;

/** A photo is of the drop-off or the parking only if it was taken about then. */
function occasionOf({ stage, takenAt }: Photo, { claimedAt, parkedAt, events }: VehicleDetail, t: Translate) {
  if (stage === 'after_handover') return t('evidence.afterHandover');
  const isLongAfter = (moment: string | null) =>
    moment !== null && msBetween(moment, takenAt) > SAME_OCCASION_MS;
  const isAtBay = events.some(
    ({ at, detail }) => detail.bay && Math.abs(msBetween(at, takenAt)) <= SAME_OCCASION_MS,
  );
  if (stage === 'parking' && isLongAfter(parkedAt) && !isAtBay) return t('evidence.duringStay');
  return stage === 'claim' && isLongAfter(claimedAt)
    ? t('evidence.duringStay')
    : t(`terms.photoStage.${stage}`);
}

/** With no signal the phone may know a photo by its address alone. It is shown all the same. */
export function captionPhotos(
  vehicle: VehicleDetail,
  t: Translate,
  dateTime: (moment: string) => string,
): CaptionedPhoto[] {
  const { photoUrls, photos, people } = vehicle;
  return [
    ...photos.map((photo) => ({
      url: photo.url,
      stage: occasionOf(photo, vehicle, t),
      byline: `${people[photo.takenBy] ?? t('terms.deletedUser')}\n${dateTime(photo.takenAt)}`,
    })),
    ...photoUrls.filter((url) => !photos.some((photo) => photo.url === url)).map((url) => ({ url })),
  ];
}
