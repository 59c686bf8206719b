import { defineMessages } from '../define-messages';

export const vehicle = defineMessages({ en: {}, es: {} });
