import { defineMessages } from '../define-messages';

export const sync = defineMessages({ en: {}, es: {} });
