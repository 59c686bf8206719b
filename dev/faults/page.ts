import { html } from '@keystand/shared';

export const faults = ['none', '409', '403', 'timeout', 'offline'] as const;
export type Fault = (typeof faults)[number];

const words: Record<Fault, [name: string, effect: string]> = {
  none: ['Working', 'Every request gets through.'],
  '409': ['409', 'Writes to vehicles and payments get “Vehicle was updated”.'],
  '403': ['403', 'Writes to vehicles and payments are not allowed.'],
  timeout: ['Timeout', 'Requests are taken and never answered.'],
  offline: ['Offline', 'Connections are cut.'],
};

export const faultPage = (current: Fault) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
        <title>Keystand fault switch</title>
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
          button {
            display: grid;
            gap: 0.25rem;
            width: 100%;
            margin: 0.75rem 0;
            padding: 1rem;
            border: 2px solid #94a3b8;
            border-radius: 16px;
            background: none;
            font: inherit;
            text-align: left;
            cursor: pointer;
          }
          button[aria-pressed='true'] {
            border-color: #3b82f6;
            background: #3b82f633;
          }
        </style>
      </head>
      <body>
        <h1>Fault switch</h1>
        <form method="post">
          ${faults.map(
            (fault) =>
              html`<button name="fault" value="${fault}" aria-pressed="${String(fault === current)}">
                <strong>${words[fault][0]}</strong> ${words[fault][1]}
              </button>`,
          )}
        </form>
      </body>
    </html>`.markup;
