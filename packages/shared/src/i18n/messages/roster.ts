import { defineMessages } from '../define-messages';

export const roster = defineMessages({ en: {}, es: {} });
