import { html } from '@keystand/shared';
import { toolPage } from '../tool-page';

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
  toolPage(
    'Fault switch',
    html`<form method="post">
      ${faults.map(
        (fault) =>
          html`<button class="card" name="fault" value="${fault}" aria-pressed="${String(fault === current)}">
            <strong>${words[fault][0]}</strong><br />${words[fault][1]}
          </button>`,
      )}
    </form>`,
  );
