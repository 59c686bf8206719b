import { defineMessages } from '../define-messages';

export const board = defineMessages({ en: {}, es: {} });
