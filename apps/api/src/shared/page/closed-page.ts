import { messageCard, type Page } from './frame';
import type { Reader } from './reader';

const answers = {
  broken: { status: 404 },
  inactive: { status: 404, live: true },
  expired: { status: 410 },
  replaced: { status: 410 },
  ended: { status: 404 },
  noCar: { live: true },
  busy: { status: 429, live: true },
} satisfies Record<string, Pick<Page, 'status' | 'live'>>;

/** Why a link has nothing to show. */
export type Closure = keyof typeof answers;

export function closedPage(closure: Closure, { language, t }: Reader): Page {
  const title = t(`guest.closed.${closure}.title`);
  const status = messageCard(title, t(`guest.closed.${closure}.hint`));
  return { ...answers[closure], language, title, sections: { status } };
}
