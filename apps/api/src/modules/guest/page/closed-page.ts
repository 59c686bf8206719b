import { messageCard, type Page } from '../../../shared/page/frame';
import type { Reader } from '../../../shared/page/reader';
import type { Closure } from '../guest.service';
import { ticketCss } from './ticket-css';

const answers: Record<Closure, Pick<Page, 'status' | 'live'>> = {
  broken: { status: 404 },
  inactive: { status: 404, live: true },
  expired: { status: 410 },
  busy: { status: 429, live: true },
};

export function closedPage(closure: Closure, { language, t }: Reader): Page {
  const title = t(`guest.closed.${closure}.title`);
  const status = messageCard(title, t(`guest.closed.${closure}.hint`));
  return { ...answers[closure], language, title, css: ticketCss, sections: { status } };
}
