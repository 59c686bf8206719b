import { defineMessages } from '../define-messages';

export const claim = defineMessages({ en: {}, es: {} });
