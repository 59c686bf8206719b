import { defineMessages } from '../define-messages';

export const signIn = defineMessages({ en: {}, es: {} });
