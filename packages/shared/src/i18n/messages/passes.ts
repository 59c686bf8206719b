import { defineMessages } from '../define-messages';

export const passes = defineMessages({
  en: {
    title: 'Passes',
    line_one: 'Pass, 1 day of {{month}}',
    line_other: 'Pass, {{count}} days of {{month}}',
    creditLine_one: 'Pass ended early, 1 day of {{month}}',
    creditLine_other: 'Pass ended early, {{count}} days of {{month}}',
  },
  es: {
    title: 'Abonos',
    line_one: 'Abono, 1 día de {{month}}',
    line_other: 'Abono, {{count}} días de {{month}}',
    creditLine_one: 'Baja anticipada de abono, 1 día de {{month}}',
    creditLine_other: 'Baja anticipada de abono, {{count}} días de {{month}}',
  },
});
