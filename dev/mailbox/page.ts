import { html } from '@keystand/shared';
import type { RequestHandler } from 'express';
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
          html`<article>
            <small>${to} · ${receivedAt.toLocaleTimeString()}</small>
            <h2>${code ?? subject}</h2>
            <pre>${text}</pre>
          </article>`,
      );
    const page = html`<!doctype html>
      <html lang="en">
        <head>
          <meta name="viewport" content="width=device-width" />
          <meta http-equiv="refresh" content="4" />
          <title>Keystand mailbox</title>
          <style>
            body {
              color-scheme: light dark;
              font: 16px system-ui;
              max-width: 36rem;
              margin: 2rem auto;
              padding: 0 1rem;
            }
            article {
              border: 1px solid #94a3b8;
              border-radius: 16px;
              padding: 1rem;
              margin: 1rem 0;
            }
            h2 {
              margin: 0.25rem 0;
              font-size: 2rem;
              user-select: all;
            }
            pre {
              font: inherit;
              white-space: pre-wrap;
              margin: 0;
            }
          </style>
        </head>
        <body>
          <h1>Mailbox</h1>
          ${cards.length > 0 ? cards : 'Nothing yet. Ask the app for a code and it appears here.'}
        </body>
      </html>`;
    res.send(page.markup);
  };
