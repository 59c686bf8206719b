import { defineMessages } from '../define-messages';

export const evidence = defineMessages({ en: {}, es: {} });
