import type { Translate, VehicleDetail } from '@keystand/shared';

export interface CaptionedPhoto {
  url: string;
  stage?: string;
  /** Who took it and, on a second line, when. */
  byline?: string;
}

/** With no signal the phone may know a photo by its address alone. It is shown all the same. */
export function captionPhotos(
  { photoUrls, photos, people }: VehicleDetail,
  t: Translate,
  dateTime: (moment: string) => string,
): CaptionedPhoto[] {
  return [
    ...photos.map(({ url, stage, takenBy, takenAt }) => ({
      url,
      stage: t(`terms.photoStage.${stage}`),
      byline: `${people[takenBy] ?? t('terms.deletedUser')}\n${dateTime(takenAt)}`,
    })),
    ...photoUrls.filter((url) => !photos.some((photo) => photo.url === url)).map((url) => ({ url })),
  ];
}
