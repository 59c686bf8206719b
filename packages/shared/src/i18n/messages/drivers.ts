import { defineMessages } from '../define-messages';

export const drivers = defineMessages({ en: {}, es: {} });
