import { html } from '@keystand/shared';
import type { RequestHandler } from 'express';
import { toolPage } from '../tool-page';
import type { Mailbox } from './mailbox';

/** Shows the newest messages, each with its sign-in code in large type. */
export const mailboxPage =
  ({ messages }: Mailbox): RequestHandler =>
  (_req, res) => {
    const cards = messages
      .slice(-30)
      .reverse()
      .map(
        ({ to, subject, text, code, receivedAt }) =>
          html`<article class="card">
            <small>${to} · ${receivedAt.toLocaleTimeString()}</small>
            <h2>${code ?? subject}</h2>
            <pre>${text}</pre>
          </article>`,
      );
    res
      .set('Refresh', '4')
      .send(
        toolPage(
          'Mailbox',
          html`${cards.length > 0 ? cards : 'Nothing yet. Ask the app for a code and it appears here.'}`,
        ),
      );
  };
