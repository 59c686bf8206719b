import { defineMessages } from '../define-messages';

export const guest = defineMessages({ en: {}, es: {} });
