import { coalesced } from '@keystand/shared';
import { isRefusal } from '../api/api-error';
import { engine } from '../app-engine';
import { cacheThumbnail } from './photo-cache';

let done = new Set<string>();

/** Fetches the thumbnail of each car on the board, one at a time, so that they are there when the signal is not. */
export const keepThumbnails = coalesced(async () => {
  const urls = engine.view.store
    .getState()
    .board.flatMap(({ id }) => engine.board.get(id)?.photoUrls[0] ?? []);
  done = new Set(urls.filter((url) => done.has(url)));
  for (const url of urls.filter((wanted) => !done.has(wanted))) {
    try {
      await cacheThumbnail(url);
    } catch (error) {
      if (!isRefusal(error)) return;
    }
    done.add(url);
  }
});
