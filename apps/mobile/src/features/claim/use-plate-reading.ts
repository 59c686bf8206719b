import { checkInEndpoints, type PlateReadings } from '@keystand/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { withSmallCopy } from '@/features/evidence/jpeg';
import { api, useIsOnline } from '@/lib/api';
import { linkPhoto, type LocalPhoto } from '@/lib/photos';
import { useQueueCounts } from '@/lib/queue';
import { useStand } from '@/lib/session';

const PATIENCE_MS = 20_000;

/** `aspect` is the photo's width over its height. */
export type PhotoReading = PlateReadings & { photoId: string; aspect: number };

async function readPhoto(siteId: string, photoId: string, signal: AbortSignal) {
  const photo = await linkPhoto(photoId, 'full', signal);
  if (!photo) return null;
  return withSmallCopy(photo.uri, async (file, aspect) => {
    const answer = await api(checkInEndpoints.readPlate, { params: { id: siteId } }, { file, signal });
    return answer.readings.length > 0 ? { ...answer, photoId, aspect } : null;
  }).finally(photo.release);
}

/**
 * Has the server read a form's photos, one by one until a plate is seen. A reading gives way to everything in the
 * queue, ends with its form or its photo, and is not tried again once it has failed.
 */
export function usePlateReading(
  photos: LocalPhoto[],
  isWanted: boolean,
  onRead: (reading: PhotoReading) => void,
) {
  const siteId = useStand().site.id;
  const isOnline = useIsOnline();
  const { pending } = useQueueCounts();
  const [answers, setAnswers] = useState<Record<string, PhotoReading | null>>({});
  const photoId = photos.find(({ id }) => answers[id] !== null)?.id;
  const reading = (photoId && answers[photoId]) || undefined;
  const dueId = !reading && isWanted && isOnline && pending === 0 ? photoId : undefined;
  const deliver = useEffectEvent(onRead);

  useEffect(() => {
    if (!dueId) return;
    const request = new AbortController();
    const timer = setTimeout(() => request.abort(), PATIENCE_MS);
    let isAwaited = true;
    void readPhoto(siteId, dueId, request.signal)
      .catch(() => null)
      .then((answer) => {
        if (!isAwaited) return;
        setAnswers((earlier) => ({ ...earlier, [dueId]: answer }));
        if (answer) deliver(answer);
      });
    return () => {
      isAwaited = false;
      clearTimeout(timer);
      request.abort();
    };
  }, [siteId, dueId]);

  return { reading, isReading: dueId !== undefined };
}
