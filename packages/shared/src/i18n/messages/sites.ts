import { defineMessages } from '../define-messages';

export const sites = defineMessages({ en: {}, es: {} });
