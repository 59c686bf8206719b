import { defineMessages } from '../define-messages';

export const help = defineMessages({ en: {}, es: {} });
