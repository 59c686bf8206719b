import { defineMessages } from '../define-messages';

export const payment = defineMessages({ en: {}, es: {} });
