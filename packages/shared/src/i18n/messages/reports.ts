import { defineMessages } from '../define-messages';

export const reports = defineMessages({ en: {}, es: {} });
