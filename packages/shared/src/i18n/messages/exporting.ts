import { defineMessages } from '../define-messages';

export const exporting = defineMessages({
  en: { title: 'Export', as: '{{action}} as {{format}}' },
  es: { title: 'Exportar', as: '{{action}} como {{format}}' },
});
