import { i18n } from '@keystand/shared';
import { useState } from 'react';
import { Platform } from 'react-native';
import { ApiError } from '@/lib/api';
import type { LocalPhoto } from '@/lib/photos';
import { type PhotoPurpose, takePhoto } from './camera';
import type { CameraAccess } from './camera-access';

export const photoFailureText = (error: unknown) =>
  error instanceof ApiError
    ? error.message
    : i18n.t(Platform.OS === 'web' ? 'evidence.unreadable' : 'evidence.failed');

/** `failure` stays until the next try, so that a photo which was not kept is noticed before the car leaves. */
export function useTakePhoto(
  access: CameraAccess,
  purpose: PhotoPurpose,
  onTaken: (photo: LocalPhoto) => unknown,
) {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  /** Nothing is held up before a photo comes, since a browser that was not asked by a tap may never answer. */
  async function takeUnasked() {
    setFailure(undefined);
    try {
      const photo = (await access.askToPhotograph()) && (await takePhoto(purpose, () => setBusy(true)));
      if (photo) await onTaken(photo);
    } catch (error) {
      setFailure(photoFailureText(error));
    }
    setBusy(false);
  }

  function take() {
    setBusy(true);
    return takeUnasked();
  }

  return { take, takeUnasked, busy, failure };
}
