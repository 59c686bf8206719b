import { defineMessages } from '../define-messages';

export const admin = defineMessages({ en: {}, es: {} });
