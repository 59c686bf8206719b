import { type Html, html } from '@keystand/shared';

/** The frame of the mailbox, the test bank and the fault switch. */
export const toolPage = (title: string, body: Html) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
        <title>${title} · Keystand</title>
        <style>
          html {
            color-scheme: light dark;
          }
          body {
            font: 16px system-ui;
            max-width: 36rem;
            margin: 2rem auto;
            padding: 0 1rem;
          }
          h2 {
            margin: 0.25rem 0;
            font-size: 2rem;
            user-select: all;
          }
          pre {
            font: inherit;
            white-space: pre-wrap;
            overflow-wrap: anywhere;
          }
          input,
          button {
            font: inherit;
            padding: 0.6rem 1rem;
          }
          .card {
            display: block;
            box-sizing: border-box;
            width: 100%;
            margin: 1rem 0;
            padding: 1rem;
            border: 2px solid #94a3b8;
            border-radius: 16px;
            background: none;
            text-align: left;
          }
          .card[aria-pressed='true'] {
            border-color: #3b82f6;
            background: #3b82f633;
          }
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`.markup;
