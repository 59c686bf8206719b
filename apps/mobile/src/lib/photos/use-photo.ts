import { useEffect, useState } from 'react';
import { linkPhoto, type PhotoSize } from './photo-cache';

const RETRY_MS = 5000;

/** An address that an image can show. `missing` says that the photo cannot be had just now; it is tried again unaided. */
export function usePhoto(url: string | undefined, size: PhotoSize) {
  const [found, setFound] = useState<{ url: string; size: PhotoSize; uri: string | undefined }>();

  useEffect(() => {
    if (!url) return;
    const interest = new AbortController();
    let retry: ReturnType<typeof setTimeout> | undefined;
    let link: Awaited<ReturnType<typeof linkPhoto>>;

    const find = async () => {
      link = await linkPhoto(url, size, interest.signal).catch(() => undefined);
      if (interest.signal.aborted) return link?.release();
      setFound({ url, size, uri: link?.uri });
      if (!link) retry = setTimeout(find, RETRY_MS);
    };
    void find();

    return () => {
      interest.abort();
      clearTimeout(retry);
      // The image may be reading it still, until it has rendered with its next address.
      const shown = link;
      if (shown) setTimeout(shown.release, RETRY_MS);
    };
  }, [url, size]);

  const current = found?.url === url && found?.size === size ? found : undefined;
  return { uri: current?.uri, missing: !url || (current !== undefined && !current.uri) };
}
