import { defineMessages } from '../define-messages';

export const cashUp = defineMessages({ en: {}, es: {} });
