import { defineMessages } from '../define-messages';

export const mail = defineMessages({ en: {}, es: {} });
