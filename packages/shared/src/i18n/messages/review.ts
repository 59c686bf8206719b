import { defineMessages } from '../define-messages';

export const review = defineMessages({ en: {}, es: {} });
