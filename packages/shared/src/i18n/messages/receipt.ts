import { defineMessages } from '../define-messages';

export const receipt = defineMessages({ en: {}, es: {} });
